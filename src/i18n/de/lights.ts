import type { lights as english } from "../en/lights";

export const lights: typeof english = {
  title: "Licht",
  open: "Licht öffnen",
  on: "An",
  off: "Aus",
  unreachable: "Nicht erreichbar",
  unreachableHint: "Nicht erreichbar. Prüfe den Lichtschalter.",
  percent: "{{percent}} %",
  litCount: "{{lit}} von {{total}} an",
  cardDetail: "Licht · {{state}}",
  roomDetail: "Raum · {{state}}",
  asOf: "{{state}} · Stand {{time}}",
  switch: "{{name}} schalten",
  brightness: "Helligkeit von {{name}}",
  star: "{{name}} auf die Karte legen",
  unstar: "{{name}} von der Karte nehmen",
  starHint: "Gib einer Lampe oder einem Raum den Stern, um direkt auf der Karte zu schalten.",
  loading: "Lampen werden gelesen…",
  none: "Noch keine Lampen",
  noneDetail: "Füge dieser Bridge in der Hue-App Lampen hinzu, dann erscheinen sie hier.",
  shownAsOf: "{{advice}} Stand: {{time}}.",
  notChanged: "{{name}} wurde nicht geändert. {{reason}}.",
  outOfReach: "{{name}} ist nicht erreichbar. Prüfe den Lichtschalter.",
  gone: "Diese Lampe gibt es auf der Bridge nicht mehr.",
  settings: {
    pair: "Hue Bridge koppeln",
    pairDetail: "Schalte und dimme dein Licht während des Streams",
    paired_one: "{{host}} · {{count}} Lampe",
    paired_other: "{{host}} · {{count}} Lampen",
    troubled: "{{host}} · {{problem}}",
    findAgain: "Bridge erneut suchen",
    pairAgain: "Bridge erneut koppeln",
    unpair: "Bridge entkoppeln",
    unpairTitle: "{{name}} entkoppeln?",
    unpairDetail:
      "Dein Licht bleibt, wie es ist. Karte und Kacheln sind auf diesem Gerät ausgeblendet, bis du wieder koppelst.",
    unpairConfirm: "Entkoppeln",
  },
  pairing: {
    found: "In deinem Netzwerk",
    searching: "Bridges werden gesucht…",
    noneFound: "Keine Bridge gefunden",
    notListed: "Nicht dabei?",
    typeIt: "Gib unten die Adresse ein.",
    again: "Erneut suchen",
    choose: "{{name}} unter {{host}}",
    unnamed: "Vielleicht eine neuere Bridge",
    address: "Adresse der Bridge",
    addressHint: "Die Hue-App zeigt sie in den Einstellungen der Bridge.",
    next: "Weiter",
    addressProblems: {
      empty: "Gib die Adresse der Bridge ein, etwa 192.168.1.30.",
      host: "Das ist keine Adresse. Sie sieht aus wie 192.168.1.30.",
      port: "Der Port nach dem Doppelpunkt muss zwischen 1 und 65535 liegen.",
    },
    press: "Drücke den runden Knopf auf der Bridge",
    pressDetail: "Die Kopplung läuft dann von selbst.",
    secondsLeft: "Noch {{seconds}} s",
    back: "Andere Bridge wählen",
    done: "Mit {{name}} gekoppelt",
  },
  problems: {
    unreachable: {
      title: "Die Bridge antwortet nicht",
      advice: "Prüfe, ob sie Strom hat und im selben Netzwerk ist wie dieses Gerät.",
    },
    notABridge: {
      title: "Unter dieser Adresse ist keine Hue Bridge",
      advice: "Dort antwortet etwas anderes. Sieh die Adresse in der Hue-App nach.",
    },
    otherBridge: {
      title: "Eine andere Bridge hat diese Adresse übernommen",
      advice: "Suche deine Bridge erneut, um ihre neue Adresse zu übernehmen.",
    },
    needsCompanion: {
      title: "Diese Bridge braucht Scenelamp Companion",
      advice:
        "Sie nimmt nur verschlüsselte Befehle an, die über deinen PC laufen. Starte dort den Companion und kopple ihn in den Einstellungen.",
    },
    companionDown: {
      title: "Scenelamp Companion antwortet nicht",
      advice:
        "Diese Bridge wird über deinen PC erreicht. Prüfe, ob der Companion läuft und noch gekoppelt ist.",
    },
    untrusted: {
      title: "Dieses Gerät kann sich nicht als deine Hue Bridge ausweisen",
      advice:
        "Es wurde nichts dorthin gesendet. Prüfe die Adresse und aktualisiere die Bridge in der Hue-App.",
    },
    keyRevoked: {
      title: "Die Bridge kennt dieses Gerät nicht mehr",
      advice: "Kopple sie erneut mit einem Druck auf ihren Knopf.",
    },
    keyNotSaved: {
      title: "Der Schlüssel der Bridge konnte nicht gespeichert werden",
      advice: "Entsperre dieses Gerät, gib Speicher frei und versuche es erneut.",
    },
    buttonNotPressed: {
      title: "Der Knopf wurde nicht rechtzeitig gedrückt",
      advice: "Versuche es erneut und drücke dann den großen runden Knopf oben auf der Bridge.",
    },
    busy: { title: "Die Bridge ist ausgelastet", advice: "Versuche es gleich noch einmal." },
    refused: {
      title: "Die Bridge hat abgelehnt",
      advice: "Prüfe sie in der Hue-App und versuche es erneut.",
    },
  },
};

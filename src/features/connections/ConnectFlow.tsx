import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View, type TextInput } from "react-native";
import { space } from "../../app/theme";
import { Button } from "../../components/Button";
import { Group } from "../../components/Group";
import type { FoundObs, Move } from "./discovery";
import { BLANK_ENTRY, entryOf, type Credentials, type Entry } from "./entry";
import { EntryFields } from "./EntryFields";
import { FailureNotice } from "./FailureNotice";
import { FoundGroup } from "./FoundGroup";
import { useConnectedId, useDiscovery, useSavedConnections } from "./hooks";
import { MoveQuestion } from "./MoveOffer";
import { savedAt, urlOf, type ObsAddress } from "./savedConnections";
import { SavedGroup } from "./SavedGroup";
import { ScanButton } from "./ScanButton";
import { useConnecting, type Origin } from "./useConnecting";
import { useEntryForm } from "./useEntryForm";

const ORIGINS = ["saved", "found", "form"] as const;
/** iOS shows no modal while another is still fading out. */
const SCANNER_CLOSING_MS = 600;

/** `typed` is what the form held, if it led to the question. */
type Offer = Move & { typed?: Credentials };

/** Every way to an OBS: saved, found on the network, scanned or typed. */
export function ConnectFlow({ onConnected }: { onConnected: () => void }) {
  const { t } = useTranslation();
  const saved = useSavedConnections();
  const connectedId = useConnectedId();
  const discovery = useDiscovery();
  const { start, attemptFrom, clearFailure } = useConnecting(onConnected);
  const form = useEntryForm(BLANK_ENTRY, clearFailure);
  const passwordRef = useRef<TextInput>(null);
  const [offered, setOffered] = useState<Offer | null>(null);
  const [declinedUrl, setDeclinedUrl] = useState<string | null>(null);

  function askForPassword(at: ObsAddress) {
    const { address, port } = entryOf({ address: at, password: "" });
    form.fill({ address, port });
    passwordRef.current?.focus();
  }

  function choose(origin: Origin, address: ObsAddress, movedId?: string) {
    if (savedAt(saved, address)?.id === connectedId) return onConnected();
    start(origin, { address, movedId }, (failure) => failure === "authentication" && askForPassword(address));
  }

  function chooseFound({ address, needsPassword }: FoundObs) {
    if (discovery.move?.to.address === address) return setOffered(discovery.move);
    if (!needsPassword || savedAt(saved, address)) return choose("found", address);
    clearFailure();
    askForPassword(address);
  }

  function answerMove({ connection, to, typed }: Offer, isSamePc: boolean) {
    setOffered(null);
    if (!isSamePc) setDeclinedUrl(urlOf(to.address));
    if (typed) start("form", { ...typed, movedId: isSamePc ? connection.id : undefined });
    else if (isSamePc) choose("found", to.address, connection.id);
    else askForPassword(to.address);
  }

  function submit(scanned?: Entry) {
    const credentials = form.read(scanned);
    if (!credentials) return;
    Keyboard.dismiss();
    const { move } = discovery;
    const url = urlOf(credentials.address);
    if (!move || url !== urlOf(move.to.address) || url === declinedUrl) return start("form", credentials);
    // Saved as a new connection, a PC that has only moved would lose its pins.
    setTimeout(() => setOffered({ ...move, typed: credentials }), scanned ? SCANNER_CLOSING_MS : 0);
  }

  // Wherever the attempt began, a refused password is put right in the form.
  const isPasswordRefused = ORIGINS.some((origin) => attemptFrom(origin)?.failure === "authentication");
  const failureFrom = (origin: Origin) =>
    !isPasswordRefused && <FailureNotice attempt={attemptFrom(origin)} network={discovery.status} />;

  return (
    <>
      {saved.length > 0 && (
        <View style={styles.section}>
          <SavedGroup attempt={attemptFrom("saved")} onChoose={(address) => choose("saved", address)} />
          {failureFrom("saved")}
        </View>
      )}
      <View style={styles.section}>
        <FoundGroup discovery={discovery} attempt={attemptFrom("found")} onChoose={chooseFound} />
        {failureFrom("found")}
      </View>
      <Group padded title={t("connections.form.title")}>
        <EntryFields
          form={form}
          passwordRef={passwordRef}
          passwordError={isPasswordRefused ? t("connections.form.passwordRefused") : null}
          onSubmit={() => submit()}
        />
        {failureFrom("form")}
        <Button
          label={t("connections.form.submit")}
          busy={attemptFrom("form")?.failure === null}
          onPress={() => submit()}
        />
        <ScanButton onScanned={submit} />
      </Group>
      {offered && (
        <MoveQuestion
          move={offered}
          onAnswer={(isSamePc) => answerMove(offered, isSamePc)}
          onDismiss={() => setOffered(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });

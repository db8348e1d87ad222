import { CODE_LIFETIME_MINUTES } from "@scenelamp/contract/account";
import type { Mail } from "../mail";

// The code stays out of the subject, which a desktop notification would put on air.
const WORDING = {
  en: {
    subject: "Your Scenelamp sign-in code",
    lead: "Your code to sign in to Scenelamp:",
    limits: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Keep it off your stream.`,
    unasked: "If you did not ask for it, you can ignore this mail.",
  },
  de: {
    subject: "Dein Anmeldecode für Scenelamp",
    lead: "Dein Code für die Anmeldung bei Scenelamp:",
    limits: `Er gilt einmal und ${CODE_LIFETIME_MINUTES} Minuten lang. Zeig ihn nicht im Stream.`,
    unasked: "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
  },
};

export function codeMail(to: string, code: string, acceptLanguage = ""): Mail {
  const language = /(?:^|,)\s*(en|de)\b/.exec(acceptLanguage.toLowerCase())?.[1] === "de" ? "de" : "en";
  const { subject, lead, limits, unasked } = WORDING[language];
  return {
    to,
    subject,
    text: [lead, code, limits, unasked].join("\n\n"),
    html: `<!doctype html>
<html lang="${language}">
<body style="font: 16px/1.5 system-ui, sans-serif; max-width: 28em; margin: 32px auto; padding: 0 20px">
<p>${lead}</p>
<p style="font: 700 36px ui-monospace, monospace; letter-spacing: 6px; margin: 24px 0">${code}</p>
<p>${limits}</p>
<p>${unasked}</p>
</body>
</html>`,
  };
}

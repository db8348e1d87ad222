import { createTransport } from "nodemailer";
import * as z from "zod";
import { encodedPassword, isLoopback } from "../http/config";

const TIMEOUT_MS = 8000;

export const mailConfig = z.object({
  SMTP_URL: z
    .string()
    .check(encodedPassword)
    .pipe(z.url({ protocol: /^smtps?$/, error: "must be an address such as smtps://user:password@host" })),
  MAIL_FROM: z
    .string()
    .regex(
      /^(?:[^<>]*<[^\s@<>]+@[^\s@<>]+>|[^\s@<>]+@[^\s@<>]+)$/,
      "must be like codes@example.com or Scenelamp <codes@example.com>",
    ),
});

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: z.infer<typeof mailConfig>): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    // Mails hold sign-in codes, so they never cross a network in the clear.
    requireTLS: !isLoopback(new URL(SMTP_URL)),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, ...content }) {
      await transport.sendMail({
        ...content,
        from: MAIL_FROM,
        to: { name: "", address: to },
        headers: { "Auto-Submitted": "auto-generated" },
      });
    },
  };
}

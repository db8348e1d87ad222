import * as z from "zod";
import { codeRule, emailRule } from "../input";

export const TRIAL_DAYS = 14;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_TRIES = 5;

/** `POST /auth/register` and `POST /auth/login`: mails a code and answers 202. */
export const codeRequestSchema = z.object({ email: emailRule });
export const codeSentSchema = z.object({ expiresInSeconds: z.number() });

/** `POST /auth/login` answers a token. `POST /auth/session` answers 204 and sets the website's cookie. */
export const signInSchema = z.object({ email: emailRule, code: codeRule });
export const tokenSchema = z.object({ token: z.string() });

/** `GET /me`. */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  plan: z.enum(["trial", "active", "expired"]),
  trialStartedAt: z.iso.datetime(),
  trialEndsAt: z.iso.datetime(),
});

/** `GET /auth/session`. */
export const sessionSchema = z.object({ account: accountSchema.nullable() });

export type Account = z.infer<typeof accountSchema>;
export type Plan = Account["plan"];

import * as z from "zod";
import { accountSchema, codeSentSchema, sessionSchema, tokenSchema } from "../account";
import { saveAnswerSchema, settingsAnswerSchema, type Edit } from "../settings";
import type { ApiRequest } from "./api";

const CODE_PATHS = { signIn: "/auth/login", create: "/auth/register" };
export type SignInIntent = keyof typeof CODE_PATHS;

const route = <Answer>(request: ApiRequest<Answer>) => request;
const nothing = z.unknown();

/** The requests about accounts and settings, for `Api.request`. */
export const routes = {
  requestCode: (email: string, intent: SignInIntent, language: string) =>
    route({ method: "POST", path: CODE_PATHS[intent], body: { email }, language, schema: codeSentSchema }),
  signIn: (email: string, code: string) =>
    route({ method: "POST", path: "/auth/login", body: { email, code }, schema: tokenSchema }),
  signInWithCookie: (email: string, code: string) =>
    route({ method: "POST", path: "/auth/session", body: { email, code }, schema: nothing }),
  session: () => route({ path: "/auth/session", schema: sessionSchema }),
  signOut: () => route({ method: "POST", path: "/auth/logout", schema: nothing }),
  me: () => route({ path: "/me", schema: accountSchema }),
  deleteAccount: () => route({ method: "DELETE", path: "/account", schema: nothing }),
  readSettings: (since: number) =>
    route({ path: "/settings", query: { since }, schema: settingsAnswerSchema }),
  saveSettings: (since: number, edits: Edit[]) =>
    route({ method: "PUT", path: "/settings", body: { since, edits }, schema: saveAnswerSchema }),
};

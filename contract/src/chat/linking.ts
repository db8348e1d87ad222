import * as z from "zod";

/** Where the browser hands back to the app after Twitch's consent page. */
export const APP_RETURN_URL = "scenelamp://twitch";

/** `POST /twitch/attempts` */
export const beginLinkSchema = z.object({ returnUrl: z.url().max(500) });
export const linkAttemptSchema = z.object({ consentUrl: z.url() });

/** The return URL gets the fragment `ticket=…` after consent, and none after a refusal. */
export const ticketIn = (returnedUrl: string) => /#ticket=([\w-]+)$/.exec(returnedUrl)?.[1];

/** `PUT /twitch/link` */
export const finishLinkSchema = z.object({ ticket: z.string().max(100) });
export const linkedSchema = z.object({ login: z.string() });

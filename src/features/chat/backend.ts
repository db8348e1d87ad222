import { linkAttemptSchema, linkedSchema, ticketIn } from "@scenelamp/contract/chat";
import type { ServerSocket } from "@scenelamp/contract/client";
import * as z from "zod";
import type { Core } from "../../shared/core";
import type { Account } from "../account";
import type { Settings } from "../settings";

interface ChatBackend {
  socket: ServerSocket;
  /** Gives the Twitch user's name, or null if they backed out. */
  connectTwitch(): Promise<string | null>;
  disconnectTwitch(): Promise<unknown>;
}

export type ChatNeeds = Core & { account: Account; settings: Settings };

export interface ChatServices {
  chatBackend(needs: ChatNeeds): ChatBackend;
}

interface ConsentBrowser {
  returnUrl: string;
  /** Shows the page, and gives the address that it ended at, or null if the user closed it. */
  open(consentUrl: string): Promise<string | null>;
}

export const serverChat = (browser: ConsentBrowser): ChatServices => ({
  chatBackend: ({ account: { api, socket } }) => ({
    socket,
    async connectTwitch() {
      const { consentUrl } = await api.request({
        method: "POST",
        path: "/twitch/attempts",
        body: { returnUrl: browser.returnUrl },
        schema: linkAttemptSchema,
      });
      const ticket = ticketIn((await browser.open(consentUrl)) ?? "");
      if (!ticket) return null;
      const link = await api.request({
        method: "PUT",
        path: "/twitch/link",
        body: { ticket },
        schema: linkedSchema,
      });
      return link.login;
    },
    disconnectTwitch: () => api.request({ method: "DELETE", path: "/twitch/link", schema: z.unknown() }),
  }),
});

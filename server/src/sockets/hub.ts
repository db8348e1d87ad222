import type { ServerFrame } from "@scenelamp/contract/socket";
import { liveSessionsAmong, resumeSession, sessionIdOf } from "../accounts/sessions";
import { accountChanged, sessionEnded } from "../accounts/topics";
import type { ServerContext } from "../context";
import { readRevisions } from "../settings/read";
import type { Connection } from "./connection";
import { createGroups } from "./groups";

export const MAX_SOCKETS_PER_ACCOUNT = 50;

/** Knows whose each socket of this process is, and passes on what happens in any process. */
export function createHub({ db, clock, notices, settings }: Omit<ServerContext, "sockets">) {
  const bySession = createGroups();
  const byAccount = createGroups();
  const everyone = () => byAccount.keys().flatMap(byAccount.of);

  const tell = (accountId: string, frame: ServerFrame) =>
    byAccount.of(accountId).forEach(({ send }) => send(frame));
  const signOut = (sessionId: string) => bySession.of(sessionId).forEach(({ close }) => close("signedOut"));

  async function dropEndedSessions() {
    const sessionIds = bySession.keys();
    const live = await liveSessionsAmong(db, sessionIds, clock.now());
    sessionIds.filter((id) => !live.has(id)).forEach(signOut);
  }

  async function catchUp() {
    try {
      await dropEndedSessions();
      for (const { accountId, revision } of await readRevisions(db, byAccount.keys())) {
        tell(accountId, { type: "settingsChanged", revision });
      }
      for (const accountId of byAccount.keys()) tell(accountId, { type: "accountChanged" });
    } catch (error) {
      // We cannot say what was missed. Clients find out when they reconnect.
      everyone().forEach(({ close }) => close("restarting"));
      throw error;
    }
  }

  settings.onChange(({ accountId, revision }) => tell(accountId, { type: "settingsChanged", revision }));
  notices.subscribe(accountChanged, ({ accountId }) => tell(accountId, { type: "accountChanged" }));
  notices.subscribe(sessionEnded, ({ sessionId }) => signOut(sessionId));
  notices.onGap(catchUp);

  return {
    dropEndedSessions,
    beat: () => everyone().forEach(({ beat }) => beat()),

    /** Gives the account's id, or closes the connection. */
    async admit(connection: Connection, token: string) {
      const sessionId = sessionIdOf(token);
      // Joined before the look-up, so that a sign-out during it is not missed.
      bySession.join(sessionId, connection);
      const account = await resumeSession(db, sessionId, clock.now());
      if (!account) connection.close("signedOut");
      else if (byAccount.of(account.id).length >= MAX_SOCKETS_PER_ACCOUNT) connection.close("tooMany");
      else byAccount.join(account.id, connection);
      return connection.isOpen() ? account?.id : undefined;
    },
  };
}

import { randomInt, randomUUID } from "node:crypto";
import { CODE_LIFETIME_MINUTES, CODE_TRIES, TRIAL_DAYS } from "@scenelamp/contract/account";
import { acceptEdits, EMPTY_DOCUMENT, parseEdits, recordsOf } from "@scenelamp/contract/settings";
import { CLOSE_CODES } from "@scenelamp/contract/socket";
import { accountAt } from "../../../server/src/accounts/plans";
import { SESSION_LIFETIME_MS } from "../../../server/src/accounts/sessions";
import { refusal } from "../../../server/src/http/errors";
import { DAY_MS, later, MINUTE_MS } from "../../../server/src/time";

function memoryAccount(email: string, clock) {
  const trialStartedAt = clock.now();
  const trialEndsAt = later(trialStartedAt, TRIAL_DAYS * DAY_MS);
  const stored = { id: randomUUID(), email, plan: "trial", trialStartedAt, trialEndsAt };
  /** Each open socket, with its token. */
  const sockets = new Map();
  const revisions = new WeakMap();
  let settings = EMPTY_DOCUMENT;
  let revision = 0;

  const tell = (frame) => sockets.forEach((_token, socket) => socket.send(JSON.stringify(frame)));
  const profile = () => accountAt(stored, clock.now());

  function read(since: number) {
    const complete = since === 0 || since > revision;
    const records = recordsOf(settings).filter((record) => complete || revisions.get(record) > since);
    return { revision, complete, records, serverTime: clock.now().getTime() };
  }

  function save({ since, edits }) {
    if (profile().plan === "expired") throw refusal("trialEnded", "The trial has ended.");
    const { merged, changed, refused } = acceptEdits(settings, parseEdits(edits), clock.now().getTime());
    settings = merged;
    if (changed.length > 0) tell({ type: "settingsChanged", revision: ++revision });
    for (const record of changed) revisions.set(record, revision);
    return { ...read(since), refused };
  }

  function setPlan(plan: string) {
    stored.plan = plan;
    tell({ type: "accountChanged" });
  }

  return { email, sockets, profile, read, save, setPlan };
}

export function memoryAccounts(clock) {
  const accounts = new Map();
  const codes = new Map();
  const sessions = new Map();

  function signOut(token: string) {
    sessions
      .get(token)
      .account.sockets.forEach((used, socket) => used === token && socket.close(CLOSE_CODES.signedOut));
    sessions.delete(token);
  }

  return {
    signOut,
    setPlan: (email: string, plan: string) => accounts.get(email).setPlan(plan),

    issueCode(email: string) {
      const code = String(randomInt(100_000, 1_000_000));
      codes.set(email, { code, tries: 0, expiresAt: later(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS) });
      return code;
    },

    signIn(email: string, code: string) {
      const live = codes.get(email);
      const expired = refusal("codeExpired", "This code no longer works.");
      if (!live || live.expiresAt <= clock.now() || live.tries++ >= CODE_TRIES) throw expired;
      if (live.code !== code) throw live.tries < CODE_TRIES ? refusal("codeWrong", "Wrong code.") : expired;
      codes.delete(email);
      if (!accounts.has(email)) accounts.set(email, memoryAccount(email, clock));
      const token = randomUUID();
      sessions.set(token, { account: accounts.get(email), usedAt: clock.now() });
      return token;
    },

    accountOf(token: string) {
      const session = sessions.get(token);
      if (!session || later(session.usedAt, SESSION_LIFETIME_MS) <= clock.now()) return undefined;
      session.usedAt = clock.now();
      return session.account;
    },

    remove(account) {
      for (const [token, session] of sessions) if (session.account === account) signOut(token);
      accounts.delete(account.email);
      codes.delete(account.email);
    },
  };
}

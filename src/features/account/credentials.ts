import { accountSchema, type Account as Profile } from "@scenelamp/contract/account";
import { z } from "zod";
import type { Core } from "../../shared/core";
import type { DeviceServices } from "../../shared/device";
import { readSecret } from "../../shared/keychain";
import { openRecord, writeRecord, type RecordFormat } from "../../shared/storedRecord";

const TOKEN_KEY = "account.token";

const FORMAT: RecordFormat<{ profile: Profile | null }> = {
  key: "account",
  version: 1,
  schema: z.object({ profile: accountSchema.nullable() }),
  initial: { profile: null },
};

/** Leaves a device signed in for the app's next start on it. */
export async function storeSignIn({ storage, secrets }: DeviceServices, profile: Profile, token: string) {
  await secrets.set(TOKEN_KEY, token);
  await writeRecord(storage, FORMAT, { profile });
}

/** Who is signed in on this device: the profile is in storage, and the token in the keychain. */
export async function openCredentials(core: Core) {
  const record = await openRecord(core, FORMAT);
  const { profile } = record.getState();
  return {
    profile,
    // The iOS keychain outlives the app, so a token without a profile is from an earlier install.
    token: profile && (await readSecret(core.secrets, TOKEN_KEY)),
    keepProfile: (changed: Profile | null) => record.setState({ profile: changed }),
    keepToken: (token: string) => core.secrets.set(TOKEN_KEY, token),
    dropToken: () => void core.secrets.remove(TOKEN_KEY).catch(() => undefined),
  };
}

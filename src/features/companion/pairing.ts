import type { PairingRequest } from "@scenelamp/contract/companion";
import type { Core } from "../../shared/core";
import { readSecret } from "../../shared/keychain";
import type { LanAddress } from "../../shared/lan/address";
import { openRecord, STORAGE_FAILED } from "../../shared/storedRecord";
import type { CompanionClient } from "./client";
import { dropPairing, keepPairing, PC_RECORD, SECRET_KEY, type Pc } from "./pairedPc";
import type { PcLink } from "./pcLink";
import type { CompanionServices } from "./services";

export async function restorePairing(needs: Core & CompanionServices, link: PcLink) {
  const { companionAt, secrets } = needs;

  function switchTo(pc: Pc | null, client: CompanionClient | null) {
    // A PC that is off cannot be told. It lists the device until someone revokes it there.
    link
      .client()
      ?.unpair()
      .catch(() => {});
    link.attach(pc, client);
  }

  async function pair({ host, port }: LanAddress, request: PairingRequest) {
    const { name, secret } = await companionAt({ host, port }).pair(request);
    const pc = { host, port, name };
    await keepPairing(needs, pc, secret);
    switchTo(pc, companionAt(pc, secret));
    needs.toasts.show({
      tone: "success",
      topic: "companion",
      text: (t) => t("companion.pairing.done", { name }),
    });
  }

  async function unpair() {
    try {
      await dropPairing(needs);
      switchTo(null, null);
    } catch {
      needs.toasts.show(STORAGE_FAILED);
    }
  }

  const { pc } = (await openRecord(needs, PC_RECORD)).getState();
  const secret = pc && (await readSecret(secrets, SECRET_KEY));
  link.attach(pc, pc && secret ? companionAt(pc, secret) : null);

  return { pair, unpair };
}

import type { CompanionServices } from "../../src/features/companion";

export const companionStandIns = (): CompanionServices => ({});

import type { AccountServices } from "../../src/features/account";

export const accountStandIns = (): AccountServices => ({});

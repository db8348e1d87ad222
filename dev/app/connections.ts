import type { ConnectionServices } from "../../src/features/connections";

export const connectionStandIns = (): ConnectionServices => ({});

import type { ConnectionServices } from "../../src/features/connections";

export const connectionStandIns = (): ConnectionServices => ({
  lanHosts: () => Promise.resolve(["127.0.0.1"]),
});

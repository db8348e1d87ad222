import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { createConnections } from "../../src/features/connections/connections";
import { obsSearch } from "../../src/features/connections/obsSearch";
import { createObsLink, dialObs } from "../../src/features/obs";
import { until } from "../../src/shared/waiting";
import { createTestCore } from "../support/app/core";
import { startFakeObs } from "../support/obs";

vi.stubGlobal("WebSocket", WebSocket);

export async function obsForTest(options = {}) {
  const pc = await startFakeObs(options);
  onTestFinished(pc.stop);
  return Object.assign(pc, { address: { host: pc.host, port: pc.port } });
}

export async function launch({ pcName = null, ...device } = {}) {
  const core = createTestCore(device);
  const obs = createObsLink({ ...core, dialObs });
  const connections = await createConnections({
    ...core,
    obs,
    obsSearch,
    lanHosts: () => Promise.resolve([]),
    QrScanner: null,
    companion: { nameOf: () => Promise.resolve(pcName) },
  });
  return {
    ...connections,
    core,
    link: obs.store.getState,
    request: obs.request,
    saved: () => connections.store.getState().connections,
    reaches: (status) => until(obs.store, (link) => link.status === status, 20_000),
    async relaunch() {
      await new Promise(setImmediate);
      core.dispose();
      return launch({ storage: core.storage, secrets: core.secrets });
    },
  };
}

import type { Studio } from "../../../../src/features/demo/studio/studio";
import type { StreamService } from "../handle";

const RETRY_MS = 1000;

export function createFakeService({ world, outputs: { stream } }: Studio) {
  const healthy = stream.flow();

  function retry() {
    stream.enter("RECONNECTING");
    world.after(RETRY_MS, () => {
      if (stream.state() !== "RECONNECTING") return;
      if (stream.setUp.canConnect) stream.enter("RECONNECTED");
      else retry();
    });
  }

  const service: StreamService = {
    kill() {
      stream.setUp.canConnect = false;
      if (stream.state() === "STARTED" || stream.state() === "RECONNECTED") retry();
      return Promise.resolve();
    },
    stall: () => stream.setFlow({ kbps: 0, dropShare: 1 }),
    restore() {
      stream.setUp.canConnect = true;
      stream.setFlow(healthy);
      return Promise.resolve();
    },
    bytes: () => Math.round(stream.counters.read().bytes),
  };

  return {
    ...service,
    /** A thin line, which loses this share of the frames. */
    congest: (dropShare: number) => stream.setFlow({ kbps: healthy.kbps * (1 - dropShare), dropShare }),
  };
}

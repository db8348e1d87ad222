import { RequestError, createSync, NO_SYNC_DATA, syncDataSchema } from "@scenelamp/contract/client";
import { acceptEdits, EMPTY_DOCUMENT, parseEdits, readSettings } from "@scenelamp/contract/settings";
import { createStore } from "zustand/vanilla";

const overTheWire = (value) => JSON.parse(JSON.stringify(value));
const silentSocket = {
  store: createStore(() => ({ status: "open" })),
  on: () => () => {},
  send: () => false,
};

/** Sync engines round the server's own rule for edits, with the network and every clock in the test's hands. */
export function createSyncWorld() {
  let time = Date.UTC(2027, 0, 1);
  let stored = EMPTY_DOCUMENT;
  let lastId = 0;
  const history = [];

  function serve({ query, body }) {
    const { merged, changed, refused } = acceptEdits(
      stored,
      parseEdits(overTheWire(body?.edits ?? [])),
      time,
    );
    stored = merged;
    history.push(...changed);
    const { since } = body ?? query;
    const records = history.slice(since);
    return { revision: history.length, serverTime: time, complete: since === 0, records, refused };
  }

  function addDevice(skewMs = 0) {
    let data = createStore(() => NO_SYNC_DATA);
    const held = [];

    async function request(asked) {
      if (device.network === "slow") await new Promise((release) => held.push(release));
      if (device.network === "down") throw new RequestError("unreachable");
      const answer = serve(asked);
      if (device.network === "losesReplies" && asked.body) throw new RequestError("timeout");
      return asked.schema.parse(overTheWire(answer));
    }

    const device = {
      skewMs,
      network: "up",
      sync: undefined,
      shown: () => device.sync.store.getState(),
      setNetwork(network: "up" | "down" | "slow" | "losesReplies") {
        device.network = network;
        held.splice(0).forEach((release) => release());
        return device.sync.refresh();
      },
      restart() {
        device.sync?.stop();
        data = createStore(() => syncDataSchema.parse(overTheWire(data.getState())));
        device.sync = createSync({
          data,
          api: { request },
          socket: silentSocket,
          newId: () => `row-${++lastId}`,
          now: () => time + device.skewMs,
        });
        device.sync.start("account");
      },
    };
    device.restart();
    return device;
  }

  function restoreEmptyBackup() {
    stored = EMPTY_DOCUMENT;
    history.length = 0;
  }

  return {
    addDevice,
    restoreEmptyBackup,
    pass: (ms) => void (time += ms),
    stored: () => readSettings(stored),
  };
}

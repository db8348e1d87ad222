import { once } from "node:events";
import { createServer } from "node:net";
import { startFakeObs } from ".";

export const LOOPBACK_SUBNET = Array.from({ length: 254 }, (_, index) => `127.44.55.${index + 1}`);

/** A loopback /24 with one OBS. Its other hosts never answer, like PCs behind a firewall. Linux only. */
export async function startSilentSubnet(obsPlace: number, port = 0) {
  const obs = await startFakeObs({ host: LOOPBACK_SUBNET[obsPlace - 1], port });
  const sockets = new Set();
  const keepWaiting = (socket) => sockets.add(socket.on("error", () => {}).resume());
  const servers = LOOPBACK_SUBNET.filter((host) => host !== obs.host).map((host) =>
    createServer(keepWaiting).listen(obs.port, host),
  );
  await Promise.all(servers.map((server) => once(server, "listening")));
  return {
    obs,
    stop() {
      sockets.forEach((socket) => socket.destroy());
      servers.forEach((server) => server.close());
      return obs.stop();
    },
  };
}

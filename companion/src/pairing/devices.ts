import { createHash, randomBytes, randomUUID } from "node:crypto";
import type { Config } from "../config";
import { Refusal } from "../refusal";

const hash = (secret: string) => createHash("sha256").update(secret).digest("hex");

export type Devices = ReturnType<typeof createDevices>;

/** The paired devices. Of each secret only the hash is kept. */
export function createDevices(config: Config, now: () => number) {
  const list = () => config.get().devices;

  async function add(name: string) {
    const secret = randomBytes(32).toString("base64url");
    const pairedAt = new Date(now()).toISOString();
    const device = { id: randomUUID(), name, secretHash: hash(secret), pairedAt };
    await config.update(({ devices }) => ({ devices: [...devices, device] }));
    return secret;
  }

  function authenticate(authorization = "") {
    const secretHash = hash(authorization.replace(/^Bearer /, ""));
    const device = list().find((candidate) => candidate.secretHash === secretHash);
    if (!device) throw new Refusal("unpaired");
    return device;
  }

  const revoke = (id: string) =>
    config.update(({ devices }) => ({ devices: devices.filter((device) => device.id !== id) }));

  return { list, add, authenticate, revoke };
}

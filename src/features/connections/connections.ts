import type { Core } from "../../shared/core";
import { openRecord } from "../../shared/storedRecord";
import { ConnectError, type ObsLink } from "../obs";
import { withPcNames, type NameOf } from "./discovery";
import type { Credentials } from "./entry";
import { refusesHandshake } from "./obsSearch";
import { createPasswordVault, spellingsOf } from "./passwords";
import {
  LONGEST_NAME,
  SAVED_CONNECTIONS,
  savedAt,
  UNNAMED_OBS,
  urlOf,
  type ObsAddress,
  type SavedConnection,
} from "./savedConnections";
import type { ConnectionServices } from "./services";

export interface ConnectOrder {
  address: ObsAddress;
  /** Without one, the password saved for this very address is used. */
  password?: string;
  /** The saved connection that the user agreed to move here, with its password. */
  movedId?: string;
}

type Needs = Core & ConnectionServices & { obs: ObsLink; companion: { nameOf: NameOf } };

const failedFor = (reason: ConnectError["reason"], error: unknown) =>
  error instanceof ConnectError && error.reason === reason;

export async function createConnections(needs: Needs) {
  const { obs, companion, obsSearch, lanHosts, QrScanner, newId } = needs;
  const store = await openRecord(needs, SAVED_CONNECTIONS);
  const passwords = createPasswordVault(needs);
  let latestOrder: ConnectOrder | null = null;

  const all = () => store.getState().connections;
  const find = (id?: string | null) => all().find((connection) => connection.id === id);
  const isTarget = (id: string) => obs.store.getState().targetId === id;
  const update = (id: string, change: Partial<SavedConnection>) =>
    store.setState({
      connections: all().map((other) => (other.id === id ? { ...other, ...change } : other)),
    });

  /** Resolves with the spelling of the password that OBS accepted. */
  async function signIn(
    order: ConnectOrder,
    id: string,
    [password = "", ...others]: string[],
  ): Promise<string> {
    const { address } = order;
    try {
      await obs.connect({ id, url: urlOf(address), password });
      return password;
    } catch (error) {
      if (order !== latestOrder) throw error;
      if (failedFor("authentication", error) && others.length > 0) return signIn(order, id, others);
      const isRefused =
        failedFor("unreachable", error) && !address.secure && (await refusesHandshake(obsSearch, address));
      throw isRefused ? new ConnectError("outdated") : error;
    }
  }

  async function adoptPcName(id: string, host: string) {
    const name = await companion.nameOf(host);
    if (name && find(id)?.name === UNNAMED_OBS) update(id, { name: name.slice(0, LONGEST_NAME) });
  }

  /** Saves nothing until OBS has let us in. Rejects with `ConnectError`. */
  async function connect(order: ConnectOrder) {
    latestOrder = order;
    const { address } = order;
    const known = savedAt(all(), address);
    const id = (known ?? find(order.movedId))?.id ?? newId();
    const password = await signIn(order, id, spellingsOf(order.password || (await passwords.read(id))));

    const used = { address, lastUsedAt: new Date().toISOString() };
    if (find(id)) update(id, used);
    else store.setState({ connections: [...all(), { id, name: UNNAMED_OBS, ...used }] });
    store.setState({ resumeId: id });
    if (find(id)?.name === UNNAMED_OBS) void adoptPcName(id, address.host);
    await passwords.write(id, password);
  }

  /** Keeps trying, and reports through the link's state. */
  async function resume(id: string | null) {
    const connection = find(id);
    if (!connection) return;
    const password = await passwords.read(connection.id);
    obs.resume({ id: connection.id, url: urlOf(connection.address), password });
  }

  async function edit(id: string, name: string, { address, password }: Credentials) {
    const isUnchanged = savedAt(all(), address)?.id === id && password === (await passwords.read(id));
    update(id, { name: name.trim() || UNNAMED_OBS, address });
    await passwords.write(id, password);
    const isWorking = isUnchanged && obs.store.getState().status !== "stopped";
    if (isTarget(id) && !isWorking) obs.resume({ id, url: urlOf(address), password });
  }

  function disconnect() {
    latestOrder = null;
    obs.disconnect();
    store.setState({ resumeId: null });
  }

  async function remove(id: string) {
    if (isTarget(id)) disconnect();
    store.setState({ connections: all().filter((connection) => connection.id !== id) });
    await passwords.write(id, "");
  }

  /** An edited password is saved as typed, and may be right only in another spelling. */
  async function tryOtherSpellings({ id, address }: SavedConnection) {
    const [, ...others] = spellingsOf(await passwords.read(id));
    if (others.length === 0) return;
    latestOrder = { address };
    const accepted = await signIn(latestOrder, id, others).catch(() => null);
    if (accepted !== null) await passwords.write(id, accepted);
  }

  obs.store.subscribe(({ failure, targetId }, before) => {
    const refused = failure === "authentication" && failure !== before.failure && find(targetId);
    if (refused) void tryOtherSpellings(refused);
  });
  await resume(store.getState().resumeId);

  return {
    store,
    connect,
    resume,
    edit,
    disconnect,
    remove,
    passwordOf: passwords.read,
    search: () => withPcNames(obsSearch, companion.nameOf),
    lanHosts,
    QrScanner,
  };
}

export type Connections = Awaited<ReturnType<typeof createConnections>>;

import { accountChanged } from "../accounts/topics";
import { repeat } from "../chores";
import type { App } from "../context";
import type { SocketClient } from "../sockets";
import { linkChanged } from "./links";
import { createRoom, type Room, type RoomNeeds } from "./room";

const UPKEEP_MS = 500;
/** A device that is back within this time has missed nothing. */
export const LINGER_MS = 30_000;

interface Tenancy {
  room: Room;
  devices: number;
  lastLeftAt: number;
  isOutOfDate: boolean;
}

/** Opens a room for an account's first device, and closes it a little after the last has left. */
export function manageRooms(app: App, needs: RoomNeeds) {
  const { clock, log, notices, settings } = needs;
  const tenancies = new Map<string, Tenancy>();
  const busy = new Set<Tenancy>();
  const warn = (err: unknown) => log.warn({ err }, "A chat could not be kept up");

  async function reload(accountId: string) {
    const tenancy = tenancies.get(accountId);
    if (!tenancy) return;
    tenancy.isOutOfDate = false;
    await tenancy.room.reload().catch((err: unknown) => {
      tenancy.isOutOfDate = true;
      warn(err);
    });
  }

  async function close(accountId: string) {
    const tenancy = tenancies.get(accountId);
    tenancies.delete(accountId);
    await tenancy?.room.close().catch(warn);
  }

  async function keepUp(accountId: string, { room, isOutOfDate }: Tenancy) {
    if (isOutOfDate) await reload(accountId);
    await room.upkeep();
  }

  repeat(app, UPKEEP_MS, () => {
    const now = clock.now().getTime();
    tenancies.forEach((tenancy, accountId) => {
      if (busy.has(tenancy)) return;
      if (tenancy.devices === 0 && now - tenancy.lastLeftAt >= LINGER_MS) return void close(accountId);
      if (!tenancy.isOutOfDate && !tenancy.room.needsUpkeep(now)) return;
      busy.add(tenancy);
      void keepUp(accountId, tenancy)
        .catch(warn)
        .finally(() => busy.delete(tenancy));
    });
  });
  settings.onChange(({ accountId }) => reload(accountId));
  for (const topic of [linkChanged, accountChanged])
    notices.subscribe(topic, ({ accountId }) => reload(accountId));
  notices.onGap(() => Promise.all([...tenancies.keys()].map(reload)));
  app.addHook("onClose", () => Promise.all([...tenancies.keys()].map(close)));

  return function roomFor({ accountId, onClose }: SocketClient) {
    const tenancy = tenancies.get(accountId) ?? {
      room: createRoom(accountId, needs),
      devices: 0,
      lastLeftAt: 0,
      isOutOfDate: false,
    };
    tenancies.set(accountId, tenancy);
    tenancy.devices++;
    onClose(() => {
      tenancy.devices--;
      tenancy.lastLeftAt = clock.now().getTime();
    });
    return tenancy.room;
  };
}

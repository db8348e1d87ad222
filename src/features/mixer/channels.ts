export const SLOTS = ["mic", "desktop"] as const;
export type Slot = (typeof SLOTS)[number];

/** Meters and faders share this scale. A fader at its foot is silent. */
export const FLOOR_DB = -60;
/** What OBS reports for a silent fader. */
export const SILENT_DB = -100;

export interface Sound {
  isMuted: boolean;
  volumeDb: number;
}

export interface Desk {
  /** Every input with audio, by name. */
  sounds: ReadonlyMap<string, Sound>;
  /** The names of OBS's global devices, in the order of its settings. */
  devices: Record<Slot, string[]>;
}

export type Picks = Partial<Record<Slot, string>>;

export const EMPTY_DESK: Desk = { sounds: new Map(), devices: { mic: [], desktop: [] } };

export const deviceIn = ({ sounds, devices }: Desk, slot: Slot) =>
  devices[slot].find((name) => sounds.has(name));

/** The input behind Mic or Desktop: OBS's global device, or else the user's pick while it exists. */
export function inputIn(desk: Desk, picks: Picks, slot: Slot) {
  const picked = picks[slot];
  return deviceIn(desk, slot) ?? (picked !== undefined && desk.sounds.has(picked) ? picked : undefined);
}

export const slotOf = (desk: Desk, picks: Picks, name: string) =>
  SLOTS.find((slot) => desk.devices[slot].includes(name) || inputIn(desk, picks, slot) === name);

const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** Mic, Desktop, the other global devices, and then the rest by name. */
export function channelOrder(desk: Desk, picks: Picks) {
  const leading = SLOTS.flatMap((slot) => inputIn(desk, picks, slot) ?? []);
  const devices = SLOTS.flatMap((slot) => desk.devices[slot]).filter((name) => desk.sounds.has(name));
  return [...new Set([...leading, ...devices, ...[...desk.sounds.keys()].sort(byName)])];
}

export function renamed({ sounds, devices }: Desk, from: string, to: string): Desk {
  const rename = (name: string) => (name === from ? to : name);
  return {
    sounds: new Map([...sounds].map(([name, sound]) => [rename(name), sound])),
    devices: { mic: devices.mic.map(rename), desktop: devices.desktop.map(rename) },
  };
}

import { BRIGHTNESS } from "@scenelamp/contract/hue";
import { z } from "zod";

const identity = {
  /** The same on every device, and after a rename. Deck tiles refer to it. */
  id: z.string(),
  /** What the bridge calls it in commands. */
  number: z.string(),
  name: z.string(),
};

const lampSchema = z.object({
  ...identity,
  on: z.boolean(),
  /** 1 to 254, or null for what cannot be dimmed, such as a plug. */
  brightness: z.number().nullable(),
  reachable: z.boolean(),
});

export const lightingSchema = z.object({
  lamps: z.array(lampSchema),
  rooms: z.array(z.object({ ...identity, lampIds: z.array(z.string()), isZone: z.boolean() })),
});

export type Lighting = z.infer<typeof lightingSchema>;
type Lamp = Lighting["lamps"][number];
type Room = Lighting["rooms"][number];

/** A light or a room, as a control shows it. */
export type LightTarget = Lamp & { kind: "light" | "room" };

export interface LightChange {
  on?: boolean;
  brightness?: number;
}

export const withinRange = (level: number) =>
  Math.min(Math.max(Math.round(level), BRIGHTNESS.min), BRIGHTNESS.max);
export const percentOf = (brightness: number) => Math.max(1, Math.round((brightness / BRIGHTNESS.max) * 100));

/** A bridge goes on reporting a lamp as on after its power was cut. */
const lampTarget = (lamp: Lamp): LightTarget => ({ ...lamp, kind: "light", on: lamp.on && lamp.reachable });

const isLit = (lamp: Lamp) => lamp.on;
const isDimmable = (lamp: Lamp) => lamp.brightness !== null;
const reachableIn = ({ lampIds }: Room, lamps: Lamp[]) =>
  lamps.filter((lamp) => lamp.reachable && lampIds.includes(lamp.id));

function roomTarget(room: Room, lamps: Lamp[]): LightTarget {
  const { id, number, name } = room;
  const members = reachableIn(room, lamps);
  const dimmable = members.filter(isDimmable);
  const counted = dimmable.some(isLit) ? dimmable.filter(isLit) : dimmable;
  const total = counted.reduce((sum, lamp) => sum + (lamp.brightness ?? 0), 0);
  const brightness = counted.length > 0 ? Math.round(total / counted.length) : null;
  return {
    kind: "room",
    id,
    number,
    name,
    brightness,
    on: members.some(isLit),
    reachable: members.length > 0,
  };
}

export function targetsOf({ lamps, rooms }: Lighting): LightTarget[] {
  return [...rooms.map((room) => roomTarget(room, lamps)), ...lamps.map(lampTarget)];
}

/** Dimming switches on what is dark, except in a lit room, whose dark lamps are off on purpose. */
export function dimming({ lamps, rooms }: Lighting, id: string, level: number): LightChange {
  const brightness = withinRange(level);
  const room = rooms.find((candidate) => candidate.id === id);
  const isLitRoom = room && reachableIn(room, lamps).filter(isDimmable).some(isLit);
  return isLitRoom ? { brightness } : { on: true, brightness };
}

/** What a bridge makes of a change: a room passes it to its lamps, and a lamp that is off keeps its level. */
export function applyChange(lighting: Lighting, id: string, change: LightChange): Lighting {
  const lampIds = lighting.rooms.find((room) => room.id === id)?.lampIds ?? [id];
  const lamps = lighting.lamps.map((lamp) => {
    if (!lampIds.includes(lamp.id)) return lamp;
    const on = change.on ?? lamp.on;
    const isDimmed = on && isDimmable(lamp);
    return { ...lamp, on, brightness: isDimmed ? (change.brightness ?? lamp.brightness) : lamp.brightness };
  });
  return { ...lighting, lamps };
}

/** Each room followed by its lamps, then the lamps in no room. A zone overlaps rooms, so it stands alone. */
export function sectionsOf(rooms: Room[], lampIds: string[], firstId: string | null): string[][] {
  const inRooms = rooms.map((room) => [
    room.id,
    ...lampIds.filter((id) => !room.isZone && room.lampIds.includes(id)),
  ]);
  const housed = new Set(inRooms.flat());
  const comesFirst = (section: string[]) => Number(firstId !== null && section.includes(firstId));
  return [...inRooms, lampIds.filter((id) => !housed.has(id))]
    .filter((section) => section.length > 0)
    .sort((a, b) => comesFirst(b) - comesFirst(a));
}

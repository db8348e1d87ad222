import { z } from "zod";
import type { DeviceServices } from "../../shared/device";
import { writeRecord, type RecordFormat } from "../../shared/storedRecord";
import { bridgeSchema, type Bridge } from "./bridges";
import { lightingSchema } from "./lighting";

const savedSchema = z.object({
  bridge: bridgeSchema.nullable(),
  lighting: lightingSchema,
  /** When the bridge last confirmed `lighting`. */
  readAt: z.number().nullable(),
  /** The light or room that the card switches. */
  starredId: z.string().nullable(),
});
export type SavedLights = z.infer<typeof savedSchema>;

export const SAVED_LIGHTS: RecordFormat<SavedLights> = {
  key: "lights",
  version: 1,
  schema: savedSchema,
  initial: { bridge: null, lighting: { lamps: [], rooms: [] }, readAt: null, starredId: null },
};

export const secretNameOf = (bridge: Bridge) => `lights.key.${bridge.id}`;

/** Leaves a device as pairing would. */
export async function savePairedBridge(
  device: DeviceServices,
  saved: SavedLights & { bridge: Bridge },
  key: string,
) {
  await device.secrets.set(secretNameOf(saved.bridge), key);
  await writeRecord(device.storage, SAVED_LIGHTS, saved);
}

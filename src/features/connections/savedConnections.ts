import { z } from "zod";
import { formatAddress } from "../../shared/lan/address";
import type { RecordFormat } from "../../shared/storedRecord";

export const OBS_PORT = 4455;
export const LONGEST_NAME = 40;
/** OBS tells nobody the name of its PC. */
export const UNNAMED_OBS = "OBS Studio";

const obsAddressSchema = z.object({
  host: z.string(),
  port: z.int(),
  /** These two are for an OBS behind a proxy. */
  secure: z.boolean().optional(),
  path: z.string().optional(),
});

const connectionSchema = z.object({
  /** Pins and other choices hang on it, so it outlives a change of address. */
  id: z.string(),
  name: z.string(),
  address: obsAddressSchema,
  lastUsedAt: z.iso.datetime(),
});

const savedSchema = z.object({
  connections: z.array(connectionSchema),
  /** The one to go back to at launch. */
  resumeId: z.string().nullable(),
});

export type ObsAddress = z.infer<typeof obsAddressSchema>;
export type SavedConnection = z.infer<typeof connectionSchema>;

export const SAVED_CONNECTIONS: RecordFormat<z.infer<typeof savedSchema>> = {
  key: "connections",
  version: 1,
  schema: savedSchema,
  initial: { connections: [], resumeId: null },
};

export const urlOf = (address: ObsAddress) =>
  `${address.secure ? "wss" : "ws"}://${formatAddress(address)}${address.path ?? ""}`;

export const savedAt = (connections: SavedConnection[], address: ObsAddress) =>
  connections.find((connection) => urlOf(connection.address) === urlOf(address));

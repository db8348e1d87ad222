import { z } from "zod";
import type { DeviceServices } from "../../shared/device";
import { writeRecord, type RecordFormat } from "../../shared/storedRecord";

const pcSchema = z.object({ host: z.string(), port: z.number().int(), name: z.string() });
export type Pc = z.infer<typeof pcSchema>;

export const SECRET_KEY = "companion.secret";

export const PC_RECORD: RecordFormat<{ pc: Pc | null }> = {
  key: "companion",
  version: 1,
  schema: z.object({ pc: pcSchema.nullable() }),
  initial: { pc: null },
};

type Stores = Pick<DeviceServices, "storage" | "secrets">;

export async function keepPairing({ storage, secrets }: Stores, pc: Pc, secret: string) {
  await secrets.set(SECRET_KEY, secret);
  await writeRecord(storage, PC_RECORD, { pc });
}

export async function dropPairing({ storage, secrets }: Stores) {
  await writeRecord(storage, PC_RECORD, { pc: null });
  await secrets.remove(SECRET_KEY);
}

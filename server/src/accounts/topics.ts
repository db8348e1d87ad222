import * as z from "zod";

export const sessionEnded = { name: "sessionEnded", schema: z.object({ sessionId: z.string() }) };
export const accountChanged = { name: "accountChanged", schema: z.object({ accountId: z.string() }) };

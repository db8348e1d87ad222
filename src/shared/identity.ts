import { z } from "zod";

/** How a scene or source is recognised later. OBS has UUIDs from version 30.1 on. */
export const identitySchema = z.object({ name: z.string(), uuid: z.string().optional() });

export type Identity = z.infer<typeof identitySchema>;

/** Those with its UUID, which outlasts a rename; failing that, those with its name. */
export function matching<Candidate extends Identity>(
  candidates: readonly Candidate[],
  { name, uuid }: Identity,
) {
  const sameUuid = uuid ? candidates.filter((candidate) => candidate.uuid === uuid) : [];
  return sameUuid.length > 0 ? sameUuid : candidates.filter((candidate) => candidate.name === name);
}

export function renamed<Named extends { name: string }>(named: Named, from: string, to: string): Named {
  return named.name === from ? { ...named, name: to } : named;
}

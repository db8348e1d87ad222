import { musicActionSchema, type PcStatus } from "@scenelamp/contract/companion";
import { trackSchema } from "@scenelamp/contract/music";
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Desktop, PlayerReading } from "../desktop";

function describe(reading: PlayerReading | null): Pick<PcStatus, "track" | "progress"> {
  if (!reading) return { track: null, progress: null };
  const { durationMs } = reading;
  const positionMs = Math.min(Math.max(reading.positionMs, 0), durationMs);
  return {
    track: trackSchema.parse(reading),
    progress: durationMs > 0 ? { positionMs, durationMs } : null,
  };
}

export const musicRoutes: FastifyPluginCallbackZod<{ desktop: Desktop }> = (app, { desktop }, done) => {
  app.get("/status", async (): Promise<PcStatus> => {
    const music = await desktop.music.read().then(
      (reading) => ({ musicReadable: true, ...describe(reading) }),
      () => ({ musicReadable: false, ...describe(null) }),
    );
    return { ...music, soundsPlaying: desktop.sounds.playingCount() };
  });

  app.post(
    "/music",
    { schema: { body: z.object({ action: musicActionSchema }) } },
    async ({ body }, reply) => {
      await desktop.music.control(body.action);
      return reply.code(204).send();
    },
  );

  done();
};

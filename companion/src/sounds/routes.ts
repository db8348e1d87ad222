import { playRequestSchema, soundQuerySchema } from "@scenelamp/contract/companion";
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import type { Config } from "../config";
import type { SoundPlayer } from "../desktop";
import { Refusal } from "../refusal";
import { browseSounds, findSound } from "./library";

const MAX_AT_ONCE = 24;

interface SoundParts {
  config: Config;
  player: SoundPlayer;
}

export const soundRoutes: FastifyPluginCallbackZod<SoundParts> = (app, { config, player }, done) => {
  let stops = 0;

  app.post("/sounds/browse", { schema: { body: soundQuerySchema } }, ({ body }) =>
    browseSounds(body, config.get().soundFolders),
  );

  app.post("/sounds/play", { schema: { body: playRequestSchema } }, async ({ body }, reply) => {
    const stopsBefore = stops;
    const file = await findSound(body.path, config.get().soundFolders);
    if (player.playingCount() >= MAX_AT_ONCE) throw new Refusal("tooManySounds");
    // A sound that waited for a sleeping disk must not go on air after "stop all".
    if (stops === stopsBefore) await player.play(file);
    return reply.code(204).send();
  });

  app.post("/sounds/stop", async (_request, reply) => {
    stops++;
    await player.stopAll();
    return reply.code(204).send();
  });

  done();
};

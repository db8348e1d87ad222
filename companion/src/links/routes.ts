import { checkInput, urlRule } from "@scenelamp/contract/input";
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Desktop } from "../desktop";
import { Refusal } from "../refusal";

const LINKS_A_MINUTE = 60;

/** The system's opener also starts files and programs, so it gets nothing but a parsed web address. */
function webAddress(text: string) {
  const checked = checkInput(urlRule, text);
  if (!checked.ok) throw new Refusal("badLink");
  return checked.value;
}

export const linkRoutes: FastifyPluginCallbackZod<{ desktop: Desktop }> = (app, { desktop }, done) => {
  app.post(
    "/links/open",
    {
      schema: { body: z.object({ url: z.string() }) },
      config: { rateLimit: { max: LINKS_A_MINUTE } },
    },
    async ({ body }, reply) => {
      await desktop.openLink(webAddress(body.url));
      return reply.code(204).send();
    },
  );
  done();
};

import rateLimit from "@fastify/rate-limit";
import { allowEmptyBody } from "@scenelamp/contract/http";
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { Config } from "./config";
import type { Desktop } from "./desktop";
import { hueRelay, type HueTrust } from "./hue";
import { linkRoutes } from "./links/routes";
import { musicRoutes } from "./music/routes";
import { requireOwnPage } from "./page/guard";
import { pageRoutes } from "./page/routes";
import { createPairingCode } from "./pairing/code";
import { createDevices } from "./pairing/devices";
import { pairingRoutes } from "./pairing/routes";
import { answerRefusal, Refusal } from "./refusal";
import { soundRoutes } from "./sounds/routes";

const MAX_BODY_BYTES = 32 * 1024;
const REQUESTS_A_MINUTE = 3000;

interface CompanionParts {
  /** What the PC is called in the app. */
  name: string;
  config: Config;
  desktop: Desktop;
  now?: () => number;
  hueTrust: HueTrust;
}

/** Browsers name the page behind every request that could change something. The app names none. */
function refuseWebPages({ headers }: FastifyRequest) {
  if (headers.origin !== undefined) throw new Refusal("forbidden");
}

/** Adds routes that are reached only if the guard does not throw. */
function guarded(
  app: FastifyInstance,
  guard: (request: FastifyRequest, reply: FastifyReply) => unknown,
  addRoutes: (scope: FastifyInstance) => void,
) {
  app.register((scope, _options, done) => {
    scope.addHook("onRequest", (request, reply, next) => {
      guard(request, reply);
      next();
    });
    addRoutes(scope);
    done();
  });
}

export function createCompanionServer({ name, config, desktop, hueTrust, now = Date.now }: CompanionParts) {
  const code = createPairingCode(now);
  const devices = createDevices(config, now);
  if (devices.list().length === 0) code.renew();

  const app = Fastify({ bodyLimit: MAX_BODY_BYTES, requestTimeout: 10_000, forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerRefusal);
  app.setNotFoundHandler((request, reply) => answerRefusal(new Refusal("unknownRoute"), request, reply));
  app.addHook("onRequest", allowEmptyBody);
  app.addHook("onClose", () => desktop.close());
  app.register(rateLimit, { max: REQUESTS_A_MINUTE, timeWindow: 60_000 });

  const requirePairing = ({ headers }: FastifyRequest) => devices.authenticate(headers.authorization);

  guarded(app, requireOwnPage, (forThisPc) => {
    forThisPc.register(pageRoutes, { name, code, devices, config, now });
  });
  guarded(app, refuseWebPages, (forDevices) => {
    forDevices.register(pairingRoutes, { name, code, devices });
    guarded(forDevices, requirePairing, (paired) => {
      paired.register(musicRoutes, { desktop });
      paired.register(soundRoutes, { config, player: desktop.sounds });
      paired.register(linkRoutes, { desktop });
      paired.register(hueRelay(hueTrust));
    });
  });
  return app;
}

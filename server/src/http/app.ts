import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import { allowEmptyBody } from "@scenelamp/contract/http";
import fastify from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import type { App } from "../context";
import type { HttpConfig } from "./config";
import { answerError } from "./errors";
import { logSerializers, type LogStream } from "./logging";
import { hangUpAtShutdown } from "./shutdown";

const BODY_LIMIT_BYTES = 16 * 1024;

const contentPolicy = (publicUrl: string) => ({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    scriptSrc: "'self'",
    styleSrc: "'self'",
    fontSrc: "'self'",
    manifestSrc: "'self'",
    imgSrc: ["'self'", "data:"],
    // Older Safari does not count a socket to the same host as 'self'.
    connectSrc: ["'self'", publicUrl.replace(/^http/, "ws")],
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
});

export async function createApp(config: Omit<HttpConfig, "HOST" | "PORT">, stream: LogStream): Promise<App> {
  const app = fastify({
    logger: { level: config.LOG_LEVEL, stream, serializers: logSerializers },
    trustProxy: config.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.removeContentTypeParser("text/plain");
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  app.addHook("onRequest", allowEmptyBody);
  hangUpAtShutdown(app);
  await app.register(cookie);
  await app.register(helmet, {
    contentSecurityPolicy: contentPolicy(config.PUBLIC_URL),
    // Under "no-referrer", browsers may hide the Origin of the website's own requests.
    referrerPolicy: { policy: "same-origin" },
    strictTransportSecurity: { includeSubDomains: false },
  });
  return app;
}

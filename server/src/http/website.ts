import { basename, dirname } from "node:path";
import staticFiles from "@fastify/static";
import type { FastifyRequest } from "fastify";
import type { App } from "../context";
import { refusal } from "./errors";

const asksForPage = ({ method, headers, url }: FastifyRequest) =>
  ["GET", "HEAD"].includes(method) && headers.accept?.includes("text/html") && /^[^.?]*(\?|$)/.test(url);

/** Serves the built website. Its router handles every page address that is not a route of the API. */
export async function registerWebsite(app: App, root: string) {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    dotfiles: "ignore",
    cacheControl: false,
    setHeaders(reply, path) {
      const hasHashInName = basename(dirname(path)) === "assets";
      reply.header("cache-control", hasHashInName ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  app.setNotFoundHandler((request, reply) => {
    if (asksForPage(request)) return reply.sendFile("index.html");
    throw refusal("notFound", "There is no such route.");
  });
}

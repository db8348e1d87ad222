import type { FastifyReply, FastifyRequest } from "fastify";
import { Refusal } from "../refusal";

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.\d+\.\d+\.\d+)$/;
const LOOPBACK_NAME = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])(:\d+)?$/;

/** No other page may frame, embed, script or cache this one. */
const HEADERS = {
  "content-security-policy":
    "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
  "cross-origin-opener-policy": "same-origin",
  "cross-origin-resource-policy": "same-origin",
  "x-content-type-options": "nosniff",
  "referrer-policy": "same-origin",
  "cache-control": "no-store",
};

export function requireOwnPage({ ip, method, headers }: FastifyRequest, reply: FastifyReply) {
  const { host = "", origin } = headers;
  // A site can point its own name at this PC, but the browser still sends that name.
  const isLocal = LOOPBACK_ADDRESS.test(ip) && LOOPBACK_NAME.test(host);
  const isOwn = origin === undefined ? method === "GET" : origin === `http://${host}`;
  if (!isLocal || !isOwn) throw new Refusal("forbidden");
  reply.headers(HEADERS);
}

import type { FastifyReply, FastifyRequest } from "fastify";
import { refusal } from "../http/errors";
import { SESSION_LIFETIME_MS } from "./sessions";

/** The two ways in which a token travels: the app's Bearer header and the website's cookie. */
export function createCredentials(publicUrl: string) {
  const { protocol } = new URL(publicUrl);
  const secure = protocol === "https:";
  // The prefix stops a sibling subdomain from planting a cookie of its own.
  const cookieName = secure ? "__Host-scenelamp" : "scenelamp";
  const cookieOptions = { path: "/", httpOnly: true, sameSite: "strict", secure } as const;

  // SameSite alone would trust other ports and subdomains.
  function isFromWebsite({ headers, host, method }: FastifyRequest) {
    if (headers.origin) return [publicUrl, `${protocol}//${host}`].includes(headers.origin);
    const onlyReads = ["GET", "HEAD"].includes(method) && !headers.upgrade;
    return onlyReads && !["cross-site", "same-site"].includes(headers["sec-fetch-site"] ?? "");
  }

  function requireWebsite(request: FastifyRequest) {
    if (!isFromWebsite(request)) throw refusal("foreignOrigin", "Only our own website may use the cookie.");
  }

  return {
    requireWebsite,
    tokenOf(request: FastifyRequest) {
      const { authorization } = request.headers;
      const bearer = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
      const cookie = request.cookies[cookieName];
      if (!bearer && cookie) requireWebsite(request);
      return bearer ?? cookie;
    },
    websiteTokenOf: (request: FastifyRequest) =>
      isFromWebsite(request) ? request.cookies[cookieName] : undefined,
    setCookie: (reply: FastifyReply, token: string) =>
      reply.setCookie(cookieName, token, { ...cookieOptions, maxAge: SESSION_LIFETIME_MS / 1000 }),
    clearCookie: (reply: FastifyReply) => reply.clearCookie(cookieName, cookieOptions),
  };
}

export type Credentials = ReturnType<typeof createCredentials>;

interface Request {
  headers: Record<string, unknown>;
}

/** An `onRequest` hook. Many clients name a content type without a body, which Fastify would refuse. */
export function allowEmptyBody({ headers }: Request, _reply: unknown, done: () => void) {
  if (!headers["transfer-encoding"] && !Number(headers["content-length"])) delete headers["content-type"];
  done();
}

import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

export interface LogStream {
  write(line: string): void;
}

/** Leaves out what libraries attach to their errors: a query's values, a request's headers and body. */
export function describeError(thrown: unknown) {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { type: typeof error, message: "Not an error object", stack: "" };
  const { name, message, stack = "", code } = error as NodeJS.ErrnoException;
  // A failure to reach both addresses of `localhost` has only a code.
  return { type: name, message: message || (code ?? ""), stack, code };
}

/** A query string can hold an OAuth code. */
const describeRequest = ({ method, url, ip }: FastifyRequest) => ({ method, path: url.split("?")[0], ip });

export const logSerializers = { err: describeError, req: describeRequest };

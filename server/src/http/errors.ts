import { ERROR_STATUS, type ErrorBody, type ErrorCode } from "@scenelamp/contract/account";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** An answer that we mean to give. Its message goes to the caller. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const refusal = (code: ErrorCode, message: string, retryAfterSeconds?: number) =>
  new HttpError(ERROR_STATUS[code], code, message, retryAfterSeconds);

function explain(error: FastifyError | HttpError, request: FastifyRequest) {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return refusal("tooLarge", `The body is over ${request.routeOptions.bodyLimit} bytes.`);
  if (statusCode === 415) return refusal("invalidRequest", "Send the body as application/json.");
  if (statusCode < 500) return refusal("invalidRequest", error.message);
  request.log.error({ err: error }, "The request failed");
  return refusal("internal", "Something went wrong on the server. Try again.");
}

export function answerError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, retryAfterSeconds } = explain(error, request);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.code(status).send({ code, message, retryAfterSeconds } satisfies ErrorBody);
}

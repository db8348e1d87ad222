import type { RefusalReason } from "@scenelamp/contract/companion";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

const STATUS: Record<RefusalReason, number> = {
  badRequest: 400,
  badLink: 400,
  unpaired: 401,
  forbidden: 403,
  wrongCode: 403,
  codeExpired: 403,
  codeLocked: 403,
  networkPath: 403,
  outsideFolders: 403,
  notAudio: 403,
  unknownRoute: 404,
  missingFile: 404,
  missingFolder: 404,
  noPlayer: 409,
  playerRefused: 409,
  unplayable: 422,
  tooFast: 429,
  tooManySounds: 429,
  failed: 500,
  musicUnavailable: 503,
  noSoundPlayer: 503,
};

export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

function reasonFor(error: FastifyError | Refusal): RefusalReason {
  if (error instanceof Refusal) return error.reason;
  if (error.statusCode === STATUS.tooFast) return "tooFast";
  return (error.statusCode ?? STATUS.failed) < STATUS.failed ? "badRequest" : "failed";
}

export function answerRefusal(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const reason = reasonFor(error);
  if (reason === "failed") console.error(`${request.routeOptions.url} failed: ${error.message}`);
  return reply.code(STATUS[reason]).send({ error: reason });
}

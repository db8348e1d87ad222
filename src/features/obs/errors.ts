import type { Phrase } from "../../i18n/translator";
import type { Toast } from "../../shared/toasts";

export type ConnectFailure = "authentication" | "outdated" | "unreachable" | "kicked";

export class ConnectError extends Error {
  constructor(readonly reason: ConnectFailure) {
    super(`Could not connect to OBS: ${reason}`);
  }
}

/** OBS answered, and said no. */
export class ObsRefusal extends Error {
  constructor(
    readonly code: number,
    comment = `OBS refused the request with status ${code}`,
  ) {
    super(comment);
  }
}

/** No answer will come: the link is down, or OBS is switching collection or quitting. */
export class LinkInterrupted extends Error {
  constructor() {
    super("The link to OBS is not ready");
  }
}

/** For background reads, whose failure the next event or the load after a reconnect makes good. */
export function ignoreObsFailure(error: unknown): undefined {
  if (!(error instanceof ObsRefusal || error instanceof LinkInterrupted)) throw error;
}

/** A command that went unanswered may still have run, so only a refusal is reported as one. */
export function failureToast(error: unknown, refused: Phrase): Toast {
  return error instanceof LinkInterrupted
    ? { tone: "error", topic: "unanswered", text: (t) => t("common.obsUnanswered") }
    : { tone: "error", text: refused };
}

import axios, { isAxiosError } from "axios";
import type * as z from "zod";
import { errorBodySchema, type ErrorBody } from "../account";

const TIMEOUT_MS = 15_000;
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;

export type ApiFailure =
  "unreachable" | "timeout" | "unauthorized" | "forbidden" | "rateLimited" | "refused" | "server";

const FAILURE_OF_STATUS: Record<number, ApiFailure> = {
  401: "unauthorized",
  403: "forbidden",
  429: "rateLimited",
};

export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly kind: ApiFailure;
  readonly status?: number;
  /** The server's own word for what went wrong. */
  readonly code?: string;
  readonly retryAfterSeconds?: number;

  constructor(kind: ApiFailure, answer: Partial<ErrorBody> & { status?: number } = {}) {
    super(answer.message ?? `The request failed: ${kind}.`);
    this.kind = kind;
    this.status = answer.status;
    this.code = answer.code;
    this.retryAfterSeconds = answer.retryAfterSeconds;
  }
}

export const failureOf = (error: unknown): ApiFailure =>
  error instanceof RequestError ? error.kind : "server";

export interface ApiRequest<Answer> {
  method?: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  schema: z.ZodType<Answer>;
  signal?: AbortSignal;
  /** Sent as a Bearer header. The website has none, and the browser sends its cookie. */
  token?: string;
  /** For requests that send a mail. */
  language?: string;
}

export interface Api {
  /** Resolves with the answer as the schema reads it, or rejects with a `RequestError`. */
  request<Answer>(request: ApiRequest<Answer>): Promise<Answer>;
}

/** Whether a sign-in may travel to this address: over HTTPS, or without leaving the machine. */
export function isSafeServer(serverUrl: string) {
  try {
    const { protocol, hostname } = new URL(serverUrl);
    return protocol === "https:" || (protocol === "http:" && LOOPBACK.test(hostname));
  } catch {
    return false;
  }
}

// The axios error is not kept as the cause, because it holds the token.
function explain(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (!error.response) throw new RequestError(error.code === "ETIMEDOUT" ? "timeout" : "unreachable");
  const { status } = error.response;
  const kind = FAILURE_OF_STATUS[status] ?? (status < 500 ? "refused" : "server");
  throw new RequestError(kind, { status, ...errorBodySchema.safeParse(error.response.data).data });
}

export function createApi(serverUrl: string, timeout = TIMEOUT_MS): Api {
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout,
    transitional: { clarifyTimeoutError: true },
  });
  const isSafe = isSafeServer(serverUrl);

  return {
    async request({ method = "GET", path, query, body, schema, signal, token, language }) {
      if (token && !isSafe)
        throw new RequestError("refused", { message: "A token travels only over HTTPS." });
      const headers = {
        Authorization: token ? `Bearer ${token}` : false,
        "Accept-Language": language ?? false,
        // Left to itself, axios calls a missing body a form.
        "Content-Type": body !== undefined && "application/json",
      };
      const { data, status } = await http
        .request<unknown>({ method, url: path, params: query, data: body, signal, headers })
        .catch(explain);
      const answer = schema.safeParse(data);
      if (!answer.success)
        throw new RequestError("server", { status, message: `${path} gave an unknown answer.` });
      return answer.data;
    },
  };
}

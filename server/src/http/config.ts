import * as z from "zod";

export const isLoopback = ({ hostname }: URL) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

/** A `/`, `?` or `#` in a password ends the host early, and a piece of the password would be dialled. */
export const encodedPassword = z.refine<string>(
  (url) => !/^\w+:\/\/[^/?#]*(?:\/[^?]*|\?[^=]*|#.*)@/.test(url),
  { error: "must have its password percent-encoded", abort: true },
);

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must list the addresses or ranges of your proxies, such as 127.0.0.1 or 10.0.0.0/8",
});

export const httpConfig = z.object({
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an address such as https://scenelamp.example.com" })
    .transform((text) => new URL(text))
    .refine((url) => url.protocol === "https:" || isLoopback(url), "must use https, except on loopback")
    .refine((url) => url.pathname === "/", "must have no path")
    .transform((url) => url.origin),
  HOST: z
    .union([z.hostname(), z.ipv6()], "must be an IP address or a host name, without port or brackets")
    .default("127.0.0.1"),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) < 2 ** 16, "must be a port number")
    .transform(Number)
    .default(8787),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddress))
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["silent", "error", "warn", "info", "debug"], "must be silent, error, warn, info or debug"))
    .default("info"),
});

export type HttpConfig = z.infer<typeof httpConfig>;

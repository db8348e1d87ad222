export interface LanAddress {
  /** As it stands in a URL: lower case, and in brackets if it is IPv6. */
  host: string;
  port: number;
}

export type AddressProblem = "empty" | "host" | "port";

export type ParsedAddress =
  | {
      problem: null;
      /** In lower case, without "://". */
      scheme: string | null;
      host: string;
      port: number | null;
      /** What follows the host and port, exactly as given. */
      rest: string;
    }
  | { problem: AddressProblem };

const WRAPPING = /^[\s"'<„“”‘’]+|[\s"'>“”‘’]+$/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060]/g;
const PARTS = /^(?:([a-z]+)\s*:\/\/)?([^/?#]*)([^]*)$/i;
const HOST_NAME = /^(?=.{1,253}$)(\w[\w-]*\.)*(?!(\d+|0x[\da-f]*)$)\w[\w-]*$/;

export const formatAddress = ({ host, port }: LanAddress) => `${host}:${port}`;
export const isSameAddress = (a: LanAddress, b: LanAddress) => a.host === b.host && a.port === b.port;

export function parsePort(text: string): number | null {
  const digits = text.normalize("NFKC").trim();
  const port = Number(digits);
  return /^\d+$/.test(digits) && port >= 1 && port <= 65535 ? port : null;
}

function parseIpv6(text: string) {
  const halves = text.split("::");
  const groups = halves.flatMap((half) => (half ? half.split(":") : []));
  const isComplete = halves.length === 2 ? groups.length < 8 : halves.length === 1 && groups.length === 8;
  return isComplete && groups.length > 0 && groups.every((group) => /^[\da-f]{1,4}$/.test(group))
    ? `[${text}]`
    : null;
}

/** A German keypad types commas, and routers show leading zeros that a URL would read as octal. */
function parseIpv4(text: string) {
  const octets = text.split(/[.,]/).map((digits) => parseInt(digits, 10));
  const isValid = octets.length === 4 && octets[0] !== 0 && octets.every((octet) => octet <= 255);
  return isValid ? octets.join(".") : null;
}

function parseHost(text: string) {
  if (text.includes(":")) return parseIpv6(text.replace(/^\[(.*)\]$/, "$1"));
  const name = text.replace(/\.$/, "");
  if (/^[\d.,]+$/.test(name)) return parseIpv4(name);
  return HOST_NAME.test(name) ? name : null;
}

function splitOffPort(authority: string, scheme: string | null): [host: string, port?: string] {
  // OBS writes an IPv6 address without brackets, and always ends it with the port.
  const pattern = scheme === "obsws" ? /^(.*):([^:\]]*)$/ : /^(\[.*\]|[^:]*):([^:@]*)$/;
  const [, host = authority, port] = pattern.exec(authority) ?? [];
  return [host, port];
}

/** Reads what people type or paste for an address: a name or an IP, with or without port, scheme and path. */
export function parseAddress(text: string): ParsedAddress {
  const tidied = text.replace(INVISIBLE, "").replace(WRAPPING, "");
  if (!tidied) return { problem: "empty" };
  const [, typedScheme, typedAuthority = "", rest = ""] = PARTS.exec(tidied) ?? [];
  const scheme = typedScheme?.toLowerCase() ?? null;
  const authority = typedAuthority
    .normalize("NFKC")
    .split(/([.,:])/)
    .map((piece) => piece.trim().toLowerCase())
    .join("");
  const [typedHost, typedPort] = splitOffPort(authority, scheme);
  const host = parseHost(typedHost);
  if (!host) return { problem: "host" };
  const port = typedPort ? parsePort(typedPort) : null;
  return typedPort && !port ? { problem: "port" } : { problem: null, scheme, host, port, rest };
}

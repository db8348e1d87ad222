import { parseAddress, parsePort, type AddressProblem } from "../../shared/lan/address";
import { percentDecoded } from "./passwords";
import { OBS_PORT, type ObsAddress } from "./savedConnections";

const TLS_PORT = 443;
const SCHEMES = /^(obsws|wss?|https?)$/;

/** The three fields, as typed. */
export interface Entry {
  address: string;
  port: string;
  password: string;
}

export interface Credentials {
  address: ObsAddress;
  password: string;
}

export interface EntryProblems {
  address?: AddressProblem | "scheme" | "taken";
  port?: "port";
}

export const BLANK_ENTRY: Entry = { address: "", port: String(OBS_PORT), password: "" };

export function entryOf({ address: { host, port, secure, path = "" }, password }: Credentials): Entry {
  // Without its port, a wss:// link beside the default port would be read as port 443.
  const authority = secure && port === OBS_PORT ? `${host}:${port}` : host;
  return { address: `${secure ? "wss://" : ""}${authority}${path}`, port: String(port), password };
}

/** A port or password inside the address counts over the one in its own field. */
export function readEntry(entry: Entry): Credentials | { problems: EntryProblems } {
  const parsed = parseAddress(entry.address);
  const typedPort = entry.port.trim() ? parsePort(entry.port) : OBS_PORT;
  if (parsed.problem) return { problems: { address: parsed.problem, ...(!typedPort && { port: "port" }) } };
  const { scheme, host, rest } = parsed;
  if (scheme && !SCHEMES.test(scheme)) return { problems: { address: "scheme" } };

  const secure = scheme === "wss" || scheme === "https";
  const port = parsed.port ?? (secure && typedPort === OBS_PORT ? TLS_PORT : typedPort);
  if (!port) return { problems: { port: "port" } };
  if (scheme === "obsws")
    return { address: { host, port }, password: percentDecoded(rest.slice(1)) || entry.password };

  const path = rest.replace(/#[^]*/, "").replace(/^\/$/, "");
  return {
    address: { host, port, ...(secure && { secure }), ...(path && { path }) },
    password: entry.password,
  };
}

/** Moves the parts of a pasted link into their own fields. */
export function tidyEntry(entry: Entry): Entry {
  const read = readEntry(entry);
  return "problems" in read ? entry : entryOf(read);
}

/** The fields for a scanned code, or null if it is not OBS's. OBS may not know its own address. */
export function entryOfQrCode(code: string): Entry | null {
  const [link, port = "", password = ""] = /^obsws:\/\/[^/]*:(\d+)(?:\/(.*))?$/i.exec(code.trim()) ?? [];
  if (!link) return null;
  const read = readEntry({ ...BLANK_ENTRY, address: link });
  return "problems" in read ? { address: "", port, password: percentDecoded(password) } : entryOf(read);
}

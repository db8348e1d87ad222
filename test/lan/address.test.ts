import fc from "fast-check";
import { expect, test } from "vitest";
import { parseAddress } from "../../src/shared/lan/address";
import { neighboursOf } from "../../src/shared/lan/subnet";

test.each([
  "192.0.2.20",
  "  192.0.2.20\n",
  "192. 0.2 .20",
  "192,0,2,20",
  "192.000.002.020",
  "１９２．０．２．２０",
  "\u200e192.0.2.20\u00a0",
  '"192.0.2.20"',
  "192.0.2.20.",
  "192.0.2.20:",
  "HTTP://192.0.2.20/",
])("%j is the same address as its clean form", (text) => {
  expect(parseAddress(text)).toMatchObject({ host: "192.0.2.20", port: null });
});

test.each([
  ["Studio_PC.Local : 4455", { scheme: null, host: "studio_pc.local", port: 4455, rest: "" }],
  ["<WSS://obs.example/Path?A=b>", { scheme: "wss", host: "obs.example", port: null, rest: "/Path?A=b" }],
  ["2001:DB8::7", { host: "[2001:db8::7]", port: null }],
  ["[::1]", { host: "[::1]", port: null }],
  ["[::1]:4455", { host: "[::1]", port: 4455 }],
  ["obsws://::1:4455/Pw", { host: "[::1]", port: 4455, rest: "/Pw" }],
])("%j is taken apart", (text, parts) => {
  expect(parseAddress(text)).toMatchObject(parts);
});

test.each([
  ["  ", "empty"],
  ...["192.0.2", "192.0.2.256", "192.0..2", "192.0.2.20.4455", "0.0.0.0", "4455"].map((text) => [
    text,
    "host",
  ]),
  ...["my pc", "user@pc", "user:pw@pc", "ws://", "::", "1:2:3", "pc.0x1f"].map((text) => [text, "host"]),
  ...["pc:0", "pc:65536", "pc:44a5"].map((text) => [text, "port"]),
])("%j has the problem %s", (text, problem) => {
  expect(parseAddress(text)).toEqual({ problem });
});

test("a host that is accepted leads a URL to that very host", () => {
  const pieces = fc.constantFrom(..."019af.:,-_[]/@ \\", "0x", "::", "255", "ws://");
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 12 }), (text) => {
      const { host } = parseAddress(text);
      if (!host) return;
      const { hostname } = new URL(`ws://${host}:1`);
      expect(host.startsWith("[") ? hostname.startsWith("[") : hostname === host).toBe(true);
    }),
    { seed: 4455, numRuns: 5000 },
  );
});

test("a device's neighbours are the rest of its /24, and there are none off a local network", () => {
  const hosts = neighboursOf("192.168.7.31");
  expect([hosts.length, hosts[0], hosts.at(-1)]).toEqual([253, "192.168.7.1", "192.168.7.254"]);
  expect(hosts).not.toContain("192.168.7.31");
  for (const own of ["10.0.0.4", "172.20.10.2", "169.254.3.3"]) expect(neighboursOf(own)).toHaveLength(253);
  for (const own of ["0.0.0.0", "", "203.0.113.9", "172.32.0.1", "fe80::1"])
    expect(neighboursOf(own)).toEqual([]);
});

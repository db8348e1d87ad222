import fc from "fast-check";
import { expect, test } from "vitest";
import {
  BLANK_ENTRY,
  entryOf,
  entryOfQrCode,
  readEntry,
  tidyEntry,
} from "../../src/features/connections/entry";
import { urlOf } from "../../src/features/connections/savedConnections";

test.each([
  ["192.0.2.7", "4455", "ws://192.0.2.7:4455"],
  ["192.0.2.7", "", "ws://192.0.2.7:4455"],
  [" Studio-PC.local ", " 4460 ", "ws://studio-pc.local:4460"],
  ["192.0.2.7:4444", "nonsense", "ws://192.0.2.7:4444"],
  ["WS://192.0.2.7/", "4455", "ws://192.0.2.7:4455"],
  ["http://192.0.2.7:4456/#top", "4455", "ws://192.0.2.7:4456"],
  ["wss://obs.example", "4455", "wss://obs.example:443"],
  ["wss://obs.example", "8443", "wss://obs.example:8443"],
  ["wss://obs.example:4455/Studio", "4455", "wss://obs.example:4455/Studio"],
  ["obsws://192.0.2.7:4457", "4455", "ws://192.0.2.7:4457"],
])("the address %j with port %j means %s, also once tidied", (address, port, url) => {
  const entry = { address, port, password: "kept" };
  for (const read of [readEntry(entry), readEntry(tidyEntry(entry))]) {
    expect([urlOf(read.address), read.password]).toEqual([url, "kept"]);
  }
});

test.each([
  ["", "4455", { address: "empty" }],
  ["my pc", "0", { address: "host", port: "port" }],
  ["rtmp://192.0.2.7", "4455", { address: "scheme" }],
  ["192.0.2.7", "65536", { port: "port" }],
])("the address %j with port %j is refused and left as typed", (address, port, problems) => {
  const entry = { address, port, password: "kept" };
  expect(readEntry(entry)).toEqual({ problems });
  expect(tidyEntry(entry)).toEqual(entry);
});

test("any password survives OBS's link, pasted or scanned", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", minLength: 1 }), (password) => {
      const link = `obsws://192.0.2.7:4460/${encodeURIComponent(password).replaceAll("'", "%27")}`;
      const expected = { address: "192.0.2.7", port: "4460", password };
      expect(tidyEntry({ ...BLANK_ENTRY, address: link })).toEqual(expected);
      expect(entryOfQrCode(link)).toEqual(expected);
    }),
    { seed: 4455 },
  );
});

test("a saved connection comes through the edit form unchanged", () => {
  const address = fc.record(
    {
      host: fc.constantFrom("192.0.2.7", "[2001:db8::7]", "studio-pc"),
      port: fc.constantFrom(443, 4455, 65535),
      secure: fc.constant(true),
      path: fc.constant("/obs"),
    },
    { requiredKeys: ["host", "port"] },
  );
  fc.assert(
    fc.property(fc.record({ address, password: fc.string() }), (saved) => {
      expect(readEntry(entryOf(saved))).toEqual(saved);
    }),
    { seed: 4455 },
  );
});

test.each([
  ["obsws://2001:db8::7:4455/abc", { address: "[2001:db8::7]", port: "4455", password: "abc" }],
  ["obsws://0.0.0.0:4455/a%20b", { address: "", port: "4455", password: "a b" }],
  ["obsws://192.0.2.7:4455", { address: "192.0.2.7", port: "4455", password: "" }],
  ["https://shop.example:443/offer", null],
  ["192.0.2.7", null],
])("the code %s fills the form with %j", (code, entry) => {
  expect(entryOfQrCode(code)).toEqual(entry);
});

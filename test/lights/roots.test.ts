import { X509Certificate } from "node:crypto";
import { expect, test } from "vitest";
import { SIGNIFY_ROOTS } from "../../companion/src/hue/signifyRoots";

test("the shipped roots are Signify's two, by their fingerprints", () => {
  expect(SIGNIFY_ROOTS.map((pem) => new X509Certificate(pem).fingerprint256.replaceAll(":", ""))).toEqual([
    "F0BD8E6509E82F774D63BC009D5388C969FE3DCF7D6D541D6351B72B898D8ACF",
    "D8B89448B2AF8E1676185AC07219EE9DCBC8F01C122A026A2A4B7B5CFE0328B8",
  ]);
});

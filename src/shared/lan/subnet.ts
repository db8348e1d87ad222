/** Private, link-local and carrier-grade ranges. Strangers' public addresses are never searched. */
const LOCAL_RANGES =
  /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\./;

/** The other addresses on the /24 of a device's own. */
export function neighboursOf(ownAddress: string): string[] {
  const network = LOCAL_RANGES.exec(ownAddress)?.[0];
  if (!network) return [];
  return Array.from({ length: 254 }, (_, index) => `${network}${index + 1}`).filter(
    (host) => host !== ownAddress,
  );
}

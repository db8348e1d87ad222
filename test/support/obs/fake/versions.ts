export interface Version {
  numbers: { obsVersion: string; obsWebSocketVersion: string };
  /** While it loads, switches collection or quits, it answers 207 and sends no events. */
  guardsItself: boolean;
  reportsReconnects: boolean;
  /** A JSON replacer that leaves out the fields of later versions. */
  omitUnknown?: (key: string, value: unknown) => unknown;
}

const beforeUuids = {
  guardsItself: false,
  omitUnknown: (key: string, value: unknown) =>
    key.endsWith("Uuid") || key === "obsStudioVersion" ? undefined : value,
};

export const VERSIONS = {
  /** With obs-websocket 5 installed by hand. */
  27: {
    ...beforeUuids,
    numbers: { obsVersion: "27.2.4", obsWebSocketVersion: "5.0.0" },
    reportsReconnects: false,
  },
  28: {
    ...beforeUuids,
    numbers: { obsVersion: "28.1.2", obsWebSocketVersion: "5.0.1" },
    reportsReconnects: false,
  },
  29: {
    ...beforeUuids,
    numbers: { obsVersion: "29.0.2", obsWebSocketVersion: "5.1.0" },
    reportsReconnects: true,
  },
  current: {
    guardsItself: true,
    numbers: { obsVersion: "31.1.2", obsWebSocketVersion: "5.6.2" },
    reportsReconnects: true,
  },
} satisfies Record<string, Version>;

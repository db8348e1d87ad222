import type { Handlers, Reply } from "../../../../src/features/demo/studio/requests";
import { STUDIO_VERSION } from "../../../../src/features/demo/studio/studio";

export interface Version {
  numbers: typeof STUDIO_VERSION;
  /** While it switches collection or quits, it answers 207 and sends no events. */
  guardsItself: boolean;
  reportsReconnects: boolean;
  /** A JSON replacer that leaves out the fields of later versions. */
  omitUnknown?: (key: string, value: unknown) => unknown;
  /** The requests that it answers differently from the studio. */
  adapt?: (current: Handlers) => Handlers;
}

const amended =
  (handler: ((request: never) => Reply | Promise<Reply>) | undefined, fields: object) =>
  async (request: never) => ({
    ...(await handler?.(request)),
    ...fields,
  });

function beforeUuids(obsVersion: string, obsWebSocketVersion: string): Version {
  const numbers = { obsVersion, obsWebSocketVersion };
  return {
    numbers,
    guardsItself: false,
    reportsReconnects: !obsWebSocketVersion.startsWith("5.0."),
    omitUnknown: (key, value) => (key.endsWith("Uuid") || key === "obsStudioVersion" ? undefined : value),
    adapt: (current) => ({
      GetVersion: amended(current.GetVersion, numbers),
      GetCurrentProgramScene: amended(current.GetCurrentProgramScene, { sceneName: undefined }),
      GetCurrentPreviewScene: amended(current.GetCurrentPreviewScene, { sceneName: undefined }),
    }),
  };
}

export const VERSIONS = {
  /** With obs-websocket 5 installed by hand. */
  27: beforeUuids("27.2.4", "5.0.0"),
  28: beforeUuids("28.1.2", "5.0.1"),
  29: beforeUuids("29.0.2", "5.1.0"),
  current: { numbers: STUDIO_VERSION, guardsItself: true, reportsReconnects: true },
} satisfies Record<string, Version>;

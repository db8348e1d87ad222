import type { OBSEventTypes, OBSRequestTypes, OBSResponseTypes } from "obs-websocket-js/json";

// GetSourcePrivateSettings is in every obs-websocket 5, though not in its reference.
export type ObsRequests = OBSRequestTypes & { GetSourcePrivateSettings: { sourceName: string } };
export type ObsResponses = OBSResponseTypes & {
  GetSourcePrivateSettings: { sourceSettings: Record<string, unknown> };
};
export type ObsEvents = OBSEventTypes;
export type ObsRequestType = keyof ObsRequests;
export type ObsEventType = keyof ObsEvents;

export interface BatchRequest {
  requestType: ObsRequestType;
  requestData?: object;
}

export interface BatchResult {
  requestStatus: { result: boolean; code: number; comment?: string };
  responseData?: unknown;
}

export const ObsStatus = { notReady: 207, notFound: 600 } as const;
export const CloseCode = { goingAway: 1001, authenticationFailed: 4009, kicked: 4011 } as const;

/** General, config, scenes, inputs, transitions, filters, outputs, scene items and UI. */
export const STATE_EVENTS = 0b100_1111_1111;
export const METER_EVENTS = 1 << 16;

export interface ObsEndpoint {
  /** A ws:// or wss:// address. */
  url: string;
  password: string;
}

/** One identified socket, subscribed to `STATE_EVENTS`. It has no time-outs; the link adds them. */
export interface ObsSession {
  /** Rejects with `ObsRefusal` when OBS answers with a failure. */
  call<Type extends ObsRequestType>(type: Type, data?: ObsRequests[Type]): Promise<ObsResponses[Type]>;
  /** Runs the requests one after another, also past a failure. */
  callBatch(requests: BatchRequest[]): Promise<BatchResult[]>;
  on<Type extends ObsEventType>(type: Type, listener: (event: ObsEvents[Type]) => void): void;
  onClose(listener: (code: number) => void): void;
  subscribe(eventMask: number): void;
  close(): void;
}

export interface ObsServices {
  /** Opens a socket and shakes hands. Rejects with `ConnectError`. */
  dialObs(endpoint: ObsEndpoint): Promise<ObsSession>;
}

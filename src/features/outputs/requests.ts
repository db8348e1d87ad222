/** What each output is called in OBS's protocol. */
export const PROTOCOL = {
  stream: {
    start: "StartStream",
    stop: "StopStream",
    status: "GetStreamStatus",
    event: "StreamStateChanged",
  },
  record: {
    start: "StartRecord",
    stop: "StopRecord",
    status: "GetRecordStatus",
    event: "RecordStateChanged",
  },
  replay: {
    start: "StartReplayBuffer",
    stop: "StopReplayBuffer",
    status: "GetReplayBufferStatus",
    event: "ReplayBufferStateChanged",
  },
  camera: {
    start: "StartVirtualCam",
    stop: "StopVirtualCam",
    status: "GetVirtualCamStatus",
    event: "VirtualcamStateChanged",
  },
} as const;

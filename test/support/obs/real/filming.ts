import { rm } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { execa } from "execa";
import type { Canvas } from "../../../../src/features/demo/studio/plan";
import type { ObsSession } from "../../../../src/features/obs";

const CLIP_MS = 300;
const POLL_MS = 50;

/** No request shows what viewers get, so this records a moment of it and reads the last frame. */
export async function filmOutput(session: ObsSession, { width, height }: Canvas) {
  const stopped = new Promise<void>((resolve) =>
    session.on("RecordStateChanged", ({ outputState }) => outputState.endsWith("STOPPED") && resolve()),
  );
  await session.call("StartRecord");
  while ((await session.call("GetRecordStatus")).outputDuration < CLIP_MS) await sleep(POLL_MS);
  const { outputPath } = await session.call("StopRecord");
  await stopped;

  const { stdout } = await execa({
    encoding: "buffer",
  })`ffmpeg -i ${outputPath} -vf reverse,scale=${width}:${height} -frames:v 1 -pix_fmt rgb24 -f rawvideo -`;
  const frame = Buffer.from(stdout);
  await rm(outputPath);
  return {
    /** Red, green and blue at a point of the canvas. */
    colourAt(x: number, y: number) {
      const start = (y * width + x) * 3;
      return [0, 1, 2].map((channel) => frame.readUInt8(start + channel));
    },
  };
}

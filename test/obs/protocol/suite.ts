import { afterAll, beforeAll, describe } from "vitest";
import { audioCases } from "./audio";
import { lifetimeCases } from "./lifetime";
import { outputCases } from "./outputs";
import { sourceCases } from "./sources";
import { switchingCases } from "./switching";

/** What the app relies on OBS to do. The fake and real OBS both pass it, so the fake cannot drift. */
export function describeProtocol(name, { start, viewersSeeBlack, roomyFadeMs }) {
  describe(name, () => {
    const lab = { obs: null, roomyFadeMs, viewersSeeBlack: () => viewersSeeBlack(lab.obs) };
    beforeAll(async () => {
      lab.obs = await start({ password: crypto.randomUUID(), canvas: { width: 640, height: 360 }, fps: 30 });
    });
    afterAll(() => lab.obs?.stop());

    describe("scenes and sources", () => sourceCases(lab));
    describe("switching", () => switchingCases(lab));
    describe("audio", () => audioCases(lab));
    describe("the link and OBS's lifetime", () => lifetimeCases(lab));
    describe("outputs", () => outputCases(lab));
  });
}

import { expect } from "@playwright/test";
import { METER_EVENTS } from "../../src/features/obs";
import { PHONE } from "../support/browser";
import { touchDown } from "../support/browser/touch";
import { startFakeObs } from "../support/obs";
import { testConnectedTo } from "./fixtures/obs";
import { fader, lookOfMeter, MIC, movesAFaderOnlyByItsThumb, mutesAndDimsTheMeter } from "./steps/mixer";
import { openTab } from "./steps/navigation";

const test = testConnectedTo(startFakeObs);

test("the mixer mutes, fades, scrolls, hides channels and outlives a lost link", async ({ page, obs }) => {
  await mutesAndDimsTheMeter(page, obs);
  await movesAFaderOnlyByItsThumb(page, obs);

  await test.step("a scroll that starts on a thumb moves the list and its meters, not the fader", async () => {
    const commands = obs.received("SetInputVolume").length;
    const finger = await touchDown(fader(page, "Desktop Audio"));
    await finger.slide(-30, -150);
    await finger.lift();
    await expect(fader(page, "Music")).toBeInViewport({ ratio: 1 });
    await expect.poll(() => lookOfMeter(page, "Music")).toBe("green");
    expect(obs.received("SetInputVolume")).toHaveLength(commands);
  });

  await test.step("a hidden channel stays hidden after a restart", async () => {
    await page.getByRole("button", { name: "Choose channels" }).click();
    await page.getByRole("switch", { name: "Game Capture in the mixer" }).tap();
    await page.getByRole("button", { name: "Close" }).tap();
    await page.reload();
    await expect(page.getByText("4 channels · 1 hidden")).toBeVisible();
    await expect(fader(page, "Game Capture")).toHaveCount(0);
  });

  await test.step("without OBS the meters are empty and the controls off, until it is back", async () => {
    await obs.kill();
    await expect(page.getByRole("switch", { name: `Mute ${MIC}` })).toBeDisabled();
    await expect(fader(page, MIC)).toBeDisabled();
    await expect.poll(() => lookOfMeter(page, MIC)).toBe("empty");
    await openTab(page, "Settings");
    await obs.restart();
    await openTab(page, "Control Room");
    await expect.poll(() => lookOfMeter(page, MIC)).toBe("green");
  });
});

test("on a phone, meters flow only in view, and a missing microphone is picked by hand", async ({
  page,
  obs,
}) => {
  let wantsMeters = false;
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      const mask = JSON.parse(payload).d?.eventSubscriptions;
      if (mask !== undefined) wantsMeters = (mask & METER_EVENTS) !== 0;
    }),
  );
  await obs.call("RemoveInput", { inputName: MIC });
  await page.setViewportSize({ ...PHONE, height: 640 });
  await page.reload();

  const micKey = page.getByRole("switch", { name: "Mute Mic" });
  await page.getByRole("button", { name: "Choose the microphone" }).tap();
  await page.getByRole("radio", { name: "Webcam" }).tap();
  await micKey.tap();
  await expect(micKey).toContainText("Muted");
  await expect.poll(() => obs.received("SetInputMute")).toEqual([{ inputName: "Webcam", inputMuted: true }]);

  await openTab(page, "Studio");
  await expect(page.getByRole("switch", { name: "Mute Webcam" })).toBeChecked();
  await expect.poll(() => wantsMeters).toBe(false);
  await fader(page, "Desktop Audio").scrollIntoViewIfNeeded();
  await expect.poll(() => lookOfMeter(page, "Desktop Audio")).toBe("green");
  await page.getByRole("heading", { name: "Scenes" }).scrollIntoViewIfNeeded();
  await expect.poll(() => wantsMeters).toBe(false);
  await fader(page, "Desktop Audio").scrollIntoViewIfNeeded();
  await expect.poll(() => wantsMeters).toBe(true);
  await openTab(page, "Settings");
  await expect.poll(() => wantsMeters).toBe(false);
});

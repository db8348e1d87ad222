import { expect } from "@playwright/test";
import { button } from "../support/browser/locators";
import { hold, swipe, touchDown } from "../support/browser/touch";
import { startFakeObs } from "../support/obs";
import { testConnectedTo } from "./fixtures/obs";
import {
  isActive,
  namesAStalledAndALostService,
  recordsPausesAndSavesAReplay,
  stopsOnlyOnAFullHold,
} from "./steps/outputs";

const test = testConnectedTo(startFakeObs);
const PAST_THE_HOLD_MS = 1800;

test("a stream stops only on a hold, and a stalled or lost service is named", async ({ page, obs }) => {
  await stopsOnlyOnAFullHold(page, obs);
  await namesAStalledAndALostService(page, obs);
});

test("a recording pauses and a replay is saved; no slip of finger or key ends a stream", async ({
  page,
  obs,
}) => {
  await recordsPausesAndSavesAReplay(page, obs);
  const [start, stop] = [button(page, "Start stream"), button(page, "Hold to stop stream")];

  await test.step("a swipe starts nothing, and the long press that starts does not stop", async () => {
    await swipe(start, -60, 0);
    await expect(start).toContainText("Go live");
    await hold(start, PAST_THE_HOLD_MS);
    await expect(stop).toContainText("Live");
    expect(obs.received("StartStream")).toHaveLength(1);
  });

  await test.step("sliding off cancels a hold, even if the finger comes back", async () => {
    const finger = await touchDown(stop);
    await finger.slide(0, 60, 1);
    await finger.slide(0, 0, 1);
    await page.waitForTimeout(PAST_THE_HOLD_MS);
    await expect(stop).toContainText("Hold to stop");
    await finger.lift();
  });

  await test.step("a key that repeats does not answer the question that it opens", async () => {
    await stop.focus();
    for (let repeat = 0; repeat < 8; repeat++) {
      await page.keyboard.down("Enter");
      await page.waitForTimeout(100);
    }
    await page.keyboard.up("Enter");
    // A question ignores Escape until it has faded in.
    await expect(async () => {
      await page.keyboard.press("Escape");
      await expect(page.getByText("Stop the stream?")).toBeHidden({ timeout: 500 });
    }).toPass();
    expect(obs.received("StopStream")).toEqual([]);
  });

  await stop.press("Space");
  await button(page, "Stop stream").click();
  await expect(start).toBeVisible();
  expect(await isActive(obs)).toBe(false);
});

import { expect } from "@playwright/test";
import { button } from "../../support/browser/locators";
import { hold, touchDown } from "../../support/browser/touch";
import { closeSheet } from "./sheets";

export const isActive = async (obs, request = "GetStreamStatus") => (await obs.call(request)).outputActive;
const health = (page) => page.getByRole("button", { name: /^Stream health/ });

/** Holds for a second, and gives how long the page saw the finger: a loaded machine can lift it late. */
async function holdForASecond(target) {
  const times = await target.evaluateHandle((element) => {
    const seen = {};
    for (const type of ["pointerdown", "pointerup"]) {
      element.addEventListener(type, () => (seen[type] = performance.now()), { once: true, capture: true });
    }
    return seen;
  });
  await hold(target, 1000);
  await expect.poll(() => times.jsonValue()).toHaveProperty("pointerup");
  return times.evaluate(({ pointerdown, pointerup }) => pointerup - pointerdown);
}

/** The finger stays until the output is off, and lifting it must then start nothing. */
async function holdUntilStopped(page, output) {
  const finger = await touchDown(button(page, `Hold to stop ${output}`));
  await expect(button(page, `Start ${output}`)).toBeVisible({ timeout: 40_000 });
  await finger.lift();
}

export async function stopsOnlyOnAFullHold(page, obs) {
  const stop = button(page, "Hold to stop stream");
  const idleBox = await button(page, "Start stream").boundingBox();
  await button(page, "Start stream").tap();
  await expect(stop).toContainText(/Live 0:\d\d/);
  expect(await stop.boundingBox()).toEqual(idleBox);

  while ((await holdForASecond(stop)) > 1450) {
    await page.waitForTimeout(2000);
    await expect(stop.or(button(page, "Start stream"))).toBeVisible();
    if (!(await isActive(obs))) await obs.call("StartStream");
  }
  await expect(page.getByText("hold the button until its ring is full")).toBeVisible();
  await page.waitForTimeout(1000);
  await expect(stop).toContainText("Hold to stop");
  expect(await isActive(obs)).toBe(true);

  await holdUntilStopped(page, "stream");
  await expect(health(page)).toHaveAccessibleName(/Not streaming\. Bitrate –, dropped –, FPS \d+/);
  await expect.poll(() => isActive(obs)).toBe(false);
}

export async function namesAStalledAndALostService(page, obs) {
  const stop = button(page, "Hold to stop stream");
  await button(page, "Start stream").tap();
  await expect(health(page)).toHaveAccessibleName(/Bitrate [1-9][\d,]+ kbps/);

  obs.service.stall();
  await expect(health(page)).toContainText("No data sent", { timeout: 40_000 });
  await health(page).tap();
  await expect(page.getByText("No data is reaching the streaming service")).toBeVisible();
  await closeSheet(page);

  await obs.service.kill();
  await expect(stop).toContainText("Reconnecting");
  await expect(health(page)).toHaveAccessibleName(/Stream cut off\. Bitrate 0 kbps/);
  await obs.service.restore();
  await expect(stop).toContainText("Live", { timeout: 40_000 });
  await expect(health(page)).toHaveAccessibleName(/Bitrate [1-9][\d,]+ kbps/);

  await obs.service.kill();
  await expect(stop).toContainText("Reconnecting");
  await holdUntilStopped(page, "stream");
  await expect.poll(() => isActive(obs)).toBe(false);

  await button(page, "Start stream").tap();
  await expect(page.getByText("The stream did not start.")).toBeVisible();
  await expect(button(page, "Start stream")).toContainText("Start failed");
}

export async function recordsPausesAndSavesAReplay(page, obs) {
  const replayBuffer = page.getByRole("switch", { name: "Replay buffer" });
  const pause = page.getByRole("switch", { name: "Pause recording" });
  await button(page, "More outputs").tap();
  await expect(pause).toBeDisabled();
  await replayBuffer.tap();
  await button(page, "Save replay").tap();
  await expect(page.getByText(/Replay saved on the PC: Replay.*\.mkv/)).toBeVisible();
  await replayBuffer.tap();
  await expect.poll(() => isActive(obs, "GetReplayBufferStatus")).toBe(false);
  await closeSheet(page);

  await button(page, "Start recording").tap();
  await expect(button(page, "Hold to stop recording")).toContainText(/Rec 0:(?!00)/);
  await button(page, "More outputs").tap();
  await pause.tap();
  await expect(pause).toBeChecked();
  await expect.poll(() => obs.call("GetRecordStatus")).toMatchObject({ outputPaused: true });
  await closeSheet(page);

  await expect(button(page, "Hold to stop recording")).toContainText("Paused");
  await holdUntilStopped(page, "recording");
  await expect.poll(() => isActive(obs, "GetRecordStatus")).toBe(false);
}

import { expect } from "../support/journey";
import { startFakeObs } from "../support/obs";
import { touchDown } from "../support/touch";
import { fader, lookOfMeter, MIC, movesAFaderOnlyByItsThumb, mutesAndDimsTheMeter } from "./mixerSteps";
import { testConnectedTo } from "./outputsFixture";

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
    await page.getByRole("tab", { name: "Settings" }).tap();
    await obs.restart();
    await page.getByRole("tab", { name: "Control Room" }).tap();
    await expect.poll(() => lookOfMeter(page, MIC)).toBe("green");
  });
});

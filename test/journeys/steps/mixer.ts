import { expect } from "@playwright/test";
import { touchDown } from "../../support/browser/touch";

export const MIC = "Shure SM7B";
export const fader = (page, name) => page.getByRole("slider", { name: `${name} volume`, exact: true });
const volumeOf = async (obs, inputName) => (await obs.call("GetInputVolume", { inputName })).inputVolumeDb;

/** How a meter looks on the screen, by a pixel near its foot. */
export async function lookOfMeter(page, name) {
  const { x, y } = await page.getByTestId(`meter-${name}`).boundingBox();
  const png = await page.screenshot({ clip: { x: x + 20, y: y + 4, width: 1, height: 1 } });
  const [red, green] = await page.evaluate(
    async (bytes) => {
      const canvas = new OffscreenCanvas(1, 1).getContext("2d");
      canvas.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
      return [...canvas.getImageData(0, 0, 1, 1).data];
    },
    [...png],
  );
  if (green - red > 60) return "green";
  return red < 215 ? "dimmed" : "empty";
}

export async function mutesAndDimsTheMeter(page, obs) {
  const mute = page.getByRole("switch", { name: `Mute ${MIC}` });
  await expect.poll(() => lookOfMeter(page, MIC)).toBe("green");
  expect(await lookOfMeter(page, "Game Capture")).toBe("empty");
  await mute.tap();
  await expect(mute).toBeChecked();
  await expect.poll(() => obs.call("GetInputMute", { inputName: MIC })).toEqual({ inputMuted: true });
  await expect.poll(() => lookOfMeter(page, MIC)).toBe("dimmed");

  await obs.call("SetInputMute", { inputName: MIC, inputMuted: false });
  await expect(mute).not.toBeChecked();
  await expect.poll(() => lookOfMeter(page, MIC)).toBe("green");
}

export async function movesAFaderOnlyByItsThumb(page, obs) {
  const drag = async (target, dx) => {
    const finger = await touchDown(target);
    await finger.slide(dx, 0);
    await finger.lift();
  };
  const track = page.getByTestId(`meter-${MIC}`);
  await drag(track, 0);
  await drag(track, -60);
  await drag(fader(page, MIC), -4);
  await expect(fader(page, MIC)).toHaveAttribute("aria-valuetext", "0.0 dB");
  expect(await volumeOf(obs, MIC)).toBe(0);

  await drag(fader(page, MIC), -80);
  await expect.poll(() => volumeOf(obs, MIC)).toBeLessThan(-10);
  await drag(fader(page, MIC), 160);
  await expect.poll(() => volumeOf(obs, MIC)).toBe(0);

  for (const key of ["ArrowRight", "PageDown", "ArrowLeft"]) await fader(page, MIC).press(key);
  await expect(fader(page, MIC)).toHaveAttribute("aria-valuetext", "−6.0 dB");
  await expect.poll(() => volumeOf(obs, MIC)).toBeCloseTo(-6);
}

import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { openSession } from "../../src/features/demo/studio/session";
import { DEMO_SHOW } from "../../src/features/demo/studio/show";
import { createStudio } from "../../src/features/demo/studio/studio";

const DRAWN_ALIKE_EVERYWHERE = ["svg", "defs", "linearGradient", "radialGradient", "stop", "g", "path"];

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

describe.each(DEMO_SHOW.collections)("the pictures of $name", (collection) => {
  const containers = [...collection.scenes, ...collection.groups];
  const visibleInputs = collection.inputs.filter(({ layer }) => layer);
  let obs;

  beforeEach(() => {
    vi.useFakeTimers();
    obs = openSession(createStudio({ ...DEMO_SHOW, collections: [collection] }));
  });
  afterEach(() => vi.useRealTimers());

  async function picture(sourceName) {
    const { imageData } = await obs.call("GetSourceScreenshot", {
      sourceName,
      imageFormat: "jpeg",
      imageWidth: 320,
    });
    return atob(imageData.replace("data:image/svg+xml;base64,", ""));
  }

  test("are small, and hold only paths and gradients that they define once", async () => {
    for (const { name } of [...containers, ...visibleInputs]) {
      vi.advanceTimersByTime(37_000);
      const svg = await picture(name);
      expect(svg.length, name).toBeLessThan(32_000);
      expect(svg, name).not.toMatch(/NaN|undefined/);
      expect(DRAWN_ALIKE_EVERYWHERE).toEqual(expect.arrayContaining(captures(svg, /<(\w+)/g)));
      expect(captures(svg, / id="(\w+)"/g), name).toEqual([...new Set(captures(svg, /url\(#(\w+)\)/g))]);
    }
  });

  test("change when any one source is shown or hidden, and change back", async () => {
    for (const { name: sceneName, items } of containers) {
      const before = await picture(sceneName);
      for (const [index, { source, hidden = false }] of items.toReversed().entries()) {
        const item = { sceneName, sceneItemId: index + 1 };
        const hasPicture = [...containers, ...visibleInputs].some(({ name }) => name === source);
        await obs.call("SetSceneItemEnabled", { ...item, sceneItemEnabled: hidden });
        expect((await picture(sceneName)) !== before, `${source} in ${sceneName}`).toBe(hasPicture);
        await obs.call("SetSceneItemEnabled", { ...item, sceneItemEnabled: !hidden });
      }
      expect(await picture(sceneName)).toBe(before);
    }
  });

  test("move from one second to the next", async () => {
    for (const { name } of collection.scenes) {
      const before = await picture(name);
      vi.advanceTimersByTime(1000);
      expect(await picture(name), name).not.toBe(before);
    }
  });

  test("lose their colour to the Black and White filter", async () => {
    const colours = async () =>
      captures(await picture("Webcam"), /"#(\w{6})"/g).filter((hex) => !/^(..)\1\1$/.test(hex));
    expect(await colours()).not.toEqual([]);
    await obs.call("SetSourceFilterEnabled", {
      sourceName: "Webcam",
      filterName: "Black and White",
      filterEnabled: true,
    });
    expect(await colours()).toEqual([]);
  });
});

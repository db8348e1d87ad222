import { expect } from "@playwright/test";
import { button, toggle, topSheet } from "../support/browser/locators";
import { startFakeObs } from "../support/obs";
import { test } from "./fixtures/app";
import { connectThroughForm } from "./steps/connect";
import { openTab } from "./steps/navigation";
import { holdOpen } from "./steps/sheets";

test("an open sheet or question follows what changes in OBS, or closes", async ({ page, keep }) => {
  const obs = keep(await startFakeObs());
  await obs.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
  await obs.call("SetStudioModeEnabled", { studioModeEnabled: true });
  await connectThroughForm(page, obs);
  const sheet = topSheet(page);

  await holdOpen(button(page, "Be Right Back"));
  await expect(sheet).toContainText("Not on program");
  await obs.call("SetSceneName", { sceneName: "Be Right Back", newSceneName: "Pause" });
  await expect(page.getByTestId("scene-picture")).toHaveAccessibleName("Pause");
  await expect(toggle(sheet, "Show Be Right Back Fill")).toBeChecked();
  await obs.call("RemoveScene", { sceneName: "Pause" });
  await expect(sheet).toHaveCount(0);

  await openTab(page, "Program");
  await toggle(page, "Show Webcam").tap();
  await expect(sheet).toContainText("This cuts to “Gameplay” again");
  await obs.call("SetCurrentProgramScene", { sceneName: "Just Chatting" });
  await expect(sheet).toHaveCount(0);
  await expect(page.getByTestId("toast")).toContainText("“Webcam” was left as it was");

  await button(page, "Details of Webcam 1").tap();
  await expect(toggle(sheet, "Show Webcam 2 in Just Chatting")).toBeChecked();
  await obs.call("SetInputName", { inputName: "Webcam", newInputName: "Face" });
  await expect(toggle(sheet, "Show Face in Gameplay")).toBeChecked();
  await obs.call("SetCurrentSceneCollection", { sceneCollectionName: "Podcast" });
  await expect(sheet).toHaveCount(0);
  expect(obs.received("SetSceneItemEnabled")).toEqual([]);
});

test("a thin, tall source is pictured no larger than it is drawn", async ({ page, keep }) => {
  const obs = keep(await startFakeObs());
  const size = { width: 108, height: 1080 };
  await obs.call("CreateInput", {
    sceneName: "Starting Soon",
    inputName: "Divider",
    inputKind: "color_source_v3",
    inputSettings: size,
  });
  await connectThroughForm(page, obs);
  await button(page, "Details of Divider").tap();
  await expect(page.getByTestId("source-picture").locator("img")).toBeVisible();
  const [{ imageWidth }] = obs
    .received("GetSourceScreenshot")
    .filter(({ sourceName }) => sourceName === "Divider");
  expect((imageWidth * size.height) / size.width).toBeLessThan(400);
});

import { expect } from "@playwright/test";
import { button, toggle } from "../../support/browser/locators";

export const pictureIn = (scope) => scope.locator("img").last();
export const programOf = async (obs) => (await obs.call("GetCurrentProgramScene")).currentProgramSceneName;

export async function switchesWithOneTap(page, obs) {
  const cards = page.getByTestId("scene-card");
  await expect(cards.nth(0)).toHaveAccessibleName("Starting Soon, program");
  await expect(cards.nth(1)).toHaveAccessibleName("Gameplay");
  await expect(pictureIn(cards.nth(1))).toHaveAttribute("src", /^data:image/);

  await button(page, "Gameplay").tap();
  await expect(button(page, "Gameplay, program")).toContainText("PROGRAM");
  expect(await programOf(obs)).toBe("Gameplay");
  await expect(page.getByTestId("program-picture")).toHaveAccessibleName("Gameplay, program");
  await expect(toggle(page, "Show Webcam")).toBeChecked();

  await obs.call("SetCurrentProgramScene", { sceneName: 'Q&A / "Guests" <b>1</b>' });
  await expect(button(page, 'Q&A / "Guests" <b>1</b>, program')).toBeVisible();
  await button(page, "Back to Gameplay").tap();
  await expect(button(page, "Gameplay, program")).toBeVisible();
}

export async function airsThePreviewOnTransition(page, obs) {
  await toggle(page, "Studio mode").tap();
  await expect(page.getByTestId("preview-picture")).toBeVisible();
  await button(page, "Just Chatting").tap();
  await expect(button(page, "Just Chatting, preview")).toContainText("PREVIEW");
  expect(await programOf(obs)).toBe("Gameplay");

  await button(page, "Transition").tap();
  await expect(button(page, "Just Chatting, program")).toBeVisible();
  await expect(button(page, "Gameplay, preview")).toBeVisible();
  expect(await programOf(obs)).toBe("Just Chatting");
}

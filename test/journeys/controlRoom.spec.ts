import { expect } from "@playwright/test";
import { button, field, toggle, topSheet } from "../support/browser/locators";
import { middleOf, swipe, touchDown } from "../support/browser/touch";
import { startFakeObs } from "../support/obs";
import { test } from "./fixtures/app";
import { connectThroughForm } from "./steps/connect";
import { airsThePreviewOnTransition, programOf, switchesWithOneTap } from "./steps/controlRoom";
import { openTab } from "./steps/navigation";
import { closeSheet, holdOpen } from "./steps/sheets";

test("a tap switches the scene, a refusal rolls back, and Transition airs the preview", async ({
  page,
  keep,
}) => {
  const obs = keep(await startFakeObs());
  await connectThroughForm(page, obs);
  await switchesWithOneTap(page, obs);

  const answer = obs.hold("SetCurrentProgramScene");
  obs.refuse("SetCurrentProgramScene", { times: 1 });
  await button(page, "Be Right Back").tap();
  await expect(button(page, "Be Right Back, switching")).toBeVisible();
  answer();
  await expect(page.getByTestId("toast")).toContainText("OBS did not switch to “Be Right Back”.");
  await expect(button(page, "Gameplay, program")).toBeVisible();

  await airsThePreviewOnTransition(page, obs);
});

test("scenes are searched, hidden and prepared off air, and only those in view are pictured", async ({
  page,
  keep,
}) => {
  const obs = keep(await startFakeObs({ scenes: 60 }));
  const pictured = () => new Set(obs.received("GetSourceScreenshot").map(({ sourceName }) => sourceName));
  await connectThroughForm(page, obs);
  await expect.poll(pictured).toContain("Be Right Back");
  expect(pictured()).not.toContain("Segment 16");

  await holdOpen(button(page, "Gameplay"));
  await toggle(topSheet(page), "Show Sponsor").tap();
  await expect
    .poll(() => obs.received("SetSceneItemEnabled"))
    .toMatchObject([{ sceneName: "Gameplay", sceneItemEnabled: true }]);
  await closeSheet(page);

  await swipe(button(page, "Be Right Back"), 0, -280);
  await expect.poll(pictured).toContain("Segment 10");
  expect(await programOf(obs)).toBe("Starting Soon");

  await button(page, "Scene options").tap();
  await page.getByRole("radio", { name: "Small" }).tap();
  await button(page, "Hide helper scenes").tap();
  await button(page, "Hide it").tap();
  await toggle(page, "List Starting Soon").tap();
  await closeSheet(page);
  await closeSheet(page);
  await expect(page.getByTestId("scene-card").nth(11)).toBeInViewport();
  await expect(page.getByTestId("scene-card").filter({ hasText: /Alerts|Starting Soon/ })).toHaveCount(0);
  await expect(page.getByTestId("program-picture")).toContainText("Starting Soon");
  obs.requests.length = 0;
  await expect.poll(() => obs.received("GetSourceScreenshot").length).toBeGreaterThan(20);
  expect(pictured()).not.toContain("Alerts");

  await button(page, "Search scenes").tap();
  await field(page, "Search scenes").fill(" CAFE ");
  await expect(page.getByTestId("scene-card")).toHaveCount(1);
  await expect(page.getByTestId("scene-card")).toHaveAccessibleName("Café ☕ 休憩");
});

test("a source in a nested scene is pinned, dragged first, and hidden with one tap after a relaunch", async ({
  page,
  keep,
}) => {
  const obs = keep(await startFakeObs());
  await obs.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
  await connectThroughForm(page, obs);
  const rows = page.getByTestId("source-row");

  await button(page, "Pin Webcam").tap();
  await button(page, "Expand Alerts").tap();
  await button(page, "Pin Follower Alert").tap();
  await expect(rows.nth(1)).toContainText("Follower AlertIn Alerts");
  const atRest = await rows.nth(1).boundingBox();
  const finger = await touchDown(button(page, "Reorder Follower Alert"));
  // A lifted row grows, and then the row that it passes makes way.
  await expect.poll(async () => (await rows.nth(1).boundingBox()).width).toBeGreaterThan(atRest.width);
  await finger.slide(0, -60);
  await expect.poll(async () => (await middleOf(rows.nth(0))).y).toBeGreaterThan(atRest.y);
  await finger.lift();
  await expect(rows.nth(0)).toContainText("Follower Alert");

  await page.reload();
  await toggle(rows.nth(0), "Show Follower Alert").tap();
  await expect.poll(() => obs.viewers().sources).not.toContain("Follower Alert");

  await button(page, "Details of Webcam").tap();
  await expect(topSheet(page)).toContainText("GameplayOn program");
  await toggle(page, "Black and White").tap();
  await expect
    .poll(() => obs.call("GetSourceFilterList", { sourceName: "Webcam" }))
    .toMatchObject({ filters: [{ filterEnabled: true }] });
  await button(page, "Hide in every scene").tap();
  await expect.poll(() => obs.viewers().sources).not.toContain("Webcam");
  await button(page, "Undo: show it again in 4 places").tap();
  await expect.poll(() => obs.viewers().sources).toContain("Webcam");
  await closeSheet(page);

  await button(page, "Starting Soon").tap();
  await button(page, "All pins").tap();
  await toggle(topSheet(page), "Show Webcam").tap();
  await expect
    .poll(() => obs.received("SetSceneItemEnabled").at(-1))
    .toMatchObject({ sceneName: "Gameplay", sceneItemEnabled: false });
  await expect.poll(() => programOf(obs)).toBe("Starting Soon");
});

test("studio mode owns up to edits that are not on air, and asks before re-airing or a collection switch", async ({
  page,
  keep,
}) => {
  const obs = keep(await startFakeObs());
  await obs.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
  await obs.call("StartStream");
  await connectThroughForm(page, obs);
  const program = page.getByTestId("program-picture");

  await toggle(page, "Studio mode").tap();
  await expect(page.getByRole("tab", { name: "Preview" })).toHaveAttribute("aria-selected", "true");
  await toggle(page, "Show Webcam").tap();
  await expect(page.getByText("Viewers still see it")).toBeVisible();
  await expect(program).toContainText(/ON AIR.*edits that viewers don’t see yet/);

  await openTab(page, "Program");
  await expect(toggle(page, "Show Webcam")).toBeChecked();
  await toggle(page, "Show Webcam").tap();
  await expect(topSheet(page)).toContainText("any edits waiting in that scene go out too");
  expect(obs.viewers().sources).toContain("Webcam");
  await button(page, "Hide and re-air").tap();
  await expect(program).not.toContainText("edits");
  await expect.poll(() => obs.viewers().sources).not.toContain("Webcam");

  await button(page, "Scene options").tap();
  await page.getByRole("radio", { name: "Podcast" }).tap();
  await expect(button(page, "Switch collection")).toBeVisible();
  expect(obs.received("SetCurrentSceneCollection")).toEqual([]);
  await button(page, "Switch collection").tap();
  await expect(button(page, "Intro, program")).toBeEnabled();
});

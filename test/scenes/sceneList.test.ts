import { expect, test } from "vitest";
import { columnsFor, hiddenNames, overviewGrid, searchNames } from "../../src/features/scenes/sceneList";
import { startShow } from "../support/app/show";
import { eventually } from "../support/waiting";

const NAMES = ["Café ☕ 休憩", "Große Pause", "Q&A (guests)", "Just Chatting"];
const hiddenIn = ({ stage, scenes }) => [...hiddenNames(stage().scenes, scenes.hidden.getState())];

test.each([
  ["CAFE", "Café ☕ 休憩"],
  ["休憩", "Café ☕ 休憩"],
  ["grosse", "Große Pause"],
  ["(g", "Q&A (guests)"],
  ["  chât   just ", "Just Chatting"],
])("a search for %j finds %j", (query, found) => {
  expect(searchNames(NAMES, query)).toEqual([found]);
});

test("portrait cards get more columns and ultrawide ones fewer", () => {
  expect([9 / 16, 16 / 9, 32 / 9].map((aspect) => columnsFor(500, "medium", aspect))).toEqual([6, 3, 2]);
  expect(["small", "large"].map((size) => columnsFor(500, size, 16 / 9))).toEqual([5, 2]);
});

const overviewIn = (height, canvasAspect) =>
  overviewGrid(418, canvasAspect, (width, aspect) => Math.floor(height / (width / aspect + 29)));

test("small cards get narrower until a dozen are in view, as far as a thumb allows", () => {
  expect([400, 260, 220, 60].map((height) => overviewIn(height, 16 / 9).columns)).toEqual([4, 4, 5, 5]);
});

test("small cards of a tall canvas are cropped no more than a dozen need", () => {
  expect([400, 260, 220].map((height) => overviewIn(height, 9 / 16).aspect)).toEqual([1, 4 / 3, 16 / 9]);
  expect(overviewIn(60, 32 / 9).aspect).toBe(32 / 9);
});

test("a hidden scene stays hidden through renames and a relaunch, and can come back", async () => {
  const show = await startShow();
  const rename = (sceneName, newSceneName) => show.obs.call("SetSceneName", { sceneName, newSceneName });
  show.scenes.setHidden(await show.scenes.findHelpers(["Gameplay", "Alerts"]), true);
  await rename("Alerts", "Overlays");
  await eventually(() => hiddenIn(show)).toEqual(["Overlays"]);
  const later = await show.relaunch(() => rename("Overlays", "Extras"));
  expect(hiddenIn(later)).toEqual(["Extras"]);
  later.scenes.setHidden(["Extras"], false);
  expect(hiddenIn(later)).toEqual([]);
});

import { expect } from "@playwright/test";
import { PHONE, PHONE_LANDSCAPE } from "../support/browser";
import { button, choice, field } from "../support/browser/locators";
import { middleOf, touchDown } from "../support/browser/touch";
import { startFakeObs } from "../support/obs";
import { test } from "./fixtures/website";
import { connectThroughForm } from "./steps/connect";
import { enterMailedCode, signInThroughForm } from "./steps/signIn";
import { previewTiles, saveStatus, signInOnWebsite } from "./steps/website";

const tile = (page, name) => previewTiles(page).filter({ hasText: name });

/** In points from the grid's corner, whatever the scale of the preview. */
const boxesOf = (tiles) =>
  tiles.evaluateAll((all) => all.map(({ style }) => [style.left, style.top, style.width, style.height]));

test("a layout made on the website re-flows the phone's deck, just as the preview shows it", async ({
  page,
  browser,
  server,
  device,
  keep,
}) => {
  const obs = keep(await startFakeObs());
  const phone = await browser.newPage({ viewport: PHONE });
  keep({ stop: () => phone.close() });
  await signInThroughForm(phone, server, device.email);
  await connectThroughForm(phone, obs);
  await signInOnWebsite(page, server, device.email);
  const deckTiles = phone.getByTestId("deck-tile");
  const inFirstRow = async () => (await boxesOf(deckTiles)).filter(([, top]) => top === "0px").length;
  const leftOf = async (testId) => (await phone.getByTestId(testId).boundingBox()).x;

  await button(page, "Start empty").click();
  // Only the phone's OBS has the last of these.
  const names = ["Air horn", "GG", "Ladder", "Gameplay", "Café ☕ 休憩"];
  for (const name of names) await button(page, `Add ${name}`).click();
  await expect(deckTiles).toContainText(names);
  expect(await inFirstRow()).toBe(3);
  expect(await leftOf("scene-column")).toBeLessThan(await leftOf("deck-grid"));

  await choice(page, "4").check();
  await choice(page, "Right").check();
  await expect.poll(inFirstRow).toBe(4);
  await expect.poll(async () => (await leftOf("scene-column")) > (await leftOf("deck-grid"))).toBe(true);

  await tile(page, "Gameplay").click();
  await choice(page, "2×2").check();
  await button(page, "Move earlier").click();
  await expect(saveStatus(page)).toHaveText("Saved");
  const upright = await boxesOf(previewTiles(page));
  await expect.poll(() => boxesOf(deckTiles)).toEqual(upright);

  await choice(page, "Landscape").check();
  await phone.setViewportSize(PHONE_LANDSCAPE);
  const sideways = await boxesOf(previewTiles(page));
  expect(sideways).not.toEqual(upright);
  await expect.poll(() => boxesOf(deckTiles)).toEqual(sideways);
});

test("tiles are dragged by mouse, keyboard and touch, and each step is undone", async ({
  page,
  server,
  device,
}) => {
  await signInOnWebsite(page, server, device.email);
  const [horn, claps, gg, welcome, ladder, light] = [
    "Air horn",
    "Applause",
    "GG",
    "Welcome in, raiders!",
    "Ladder",
    "Key light",
  ];
  const expectOrder = (...names) => expect(previewTiles(page)).toHaveText(names);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await expectOrder(horn, claps, gg, welcome, ladder, light);

  const first = await middleOf(tile(page, horn));
  await tile(page, ladder).hover();
  await page.mouse.down();
  await page.mouse.move(first.x, first.y, { steps: 8 });
  await expect(page.getByText("Ladder, place 1 of 6")).toBeAttached();
  await page.mouse.up();
  await expectOrder(ladder, horn, claps, gg, welcome, light);

  await tile(page, gg).focus();
  await press("Space", "ArrowRight", "Escape", "Space", "ArrowUp", "ArrowRight", "Space");
  await expectOrder(ladder, gg, horn, claps, welcome, light);
  await expect(tile(page, gg)).toBeFocused();
  await press("Delete");
  await expect(tile(page, horn)).toBeFocused();

  await page.setViewportSize(PHONE);
  await button(page, "Close").tap();
  const finger = await touchDown(tile(page, ladder));
  await expect(page.getByText("Ladder, place 1 of 5")).toBeAttached();
  await finger.slide((await middleOf(tile(page, claps))).x - (await middleOf(tile(page, ladder))).x, 0);
  await expect(page.getByText("Ladder, place 3 of 5")).toBeAttached();
  await finger.lift();
  await expectOrder(horn, claps, ladder, welcome, light);
  const stored = async () => (await device.settings()).tiles.map(({ refId }) => refId);
  await expect.poll(stored).toEqual(["horn", "claps", "ladder", "raid", "light:1"]);

  await press("ControlOrMeta+z", "ControlOrMeta+z");
  await expectOrder(ladder, gg, horn, claps, welcome, light);
  await press("ControlOrMeta+z", "ControlOrMeta+z");
  await expect(button(page, "Start from this deck")).toBeVisible();
  await expect.poll(stored).toEqual([]);
  await press("ControlOrMeta+Shift+z");
  await expectOrder(ladder, horn, claps, gg, welcome, light);
});

test("an edit outlives a server that is down, a closed tab and the end of the sign-in", async ({
  page,
  context,
  server,
  device,
}) => {
  const first = await context.newPage();
  await signInOnWebsite(first, server, device.email);
  await server.pause();
  await choice(first, "5").check();
  await expect(saveStatus(first)).toHaveText("Not saved");
  await expect(first.getByRole("alert")).toContainText("1 change is not saved yet");
  const question = first.waitForEvent("dialog");
  const closed = first.waitForEvent("close");
  await first.close({ runBeforeUnload: true });
  await (await question).accept();
  await closed;

  await server.resume();
  await page.goto(`${server.url}/deck`);
  await expect(saveStatus(page)).toHaveText("Saved");
  expect(await device.settings()).toMatchObject({ columns: 5 });

  await page.evaluate(() => fetch("/auth/logout", { method: "POST" }));
  await expect(page.getByRole("alert")).toContainText("Your sign-in has ended");
  await choice(page, "Hidden").check();
  await expect(saveStatus(page)).toHaveText("Not saved");
  await button(page, "Sign in again").click();
  await expect(field(page, "Email")).toHaveValue(device.email);
  await button(page, "Send code").click();
  await enterMailedCode(page, server, device.email);
  await expect(saveStatus(page)).toHaveText("Saved");
  expect(await device.settings()).toMatchObject({ columns: 5, sceneColumn: "hidden" });
});

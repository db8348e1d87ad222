import { expect } from "@playwright/test";
import { button, toggle } from "../support/browser/locators";
import { test } from "./fixtures/app";
import { pictureIn } from "./steps/controlRoom";
import { openTab } from "./steps/navigation";

test("the demo opens without set-up, calls nobody and leaves nothing behind", async ({
  page,
  context,
  baseURL,
}) => {
  const outside = [];
  page.on("websocket", (socket) => outside.push(socket.url()));
  page.on("request", (request) => !request.url().startsWith(baseURL) && outside.push(request.url()));

  await page.goto("/");
  await button(page, "Try demo").tap();
  await expect(page.getByText("Demo", { exact: true })).toBeVisible();
  await expect(button(page, "Unpin Webcam")).toBeVisible();
  await button(page, "Pin Game").tap();
  await button(page, "Just Chatting").tap();
  await expect(pictureIn(button(page, "Just Chatting, program"))).toHaveAttribute("src", /^data:image/);
  await toggle(page, "Mute Mic").tap();
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Deutsch" }).tap();
  await button(page, "Demo beenden").tap();

  await button(page, "Try demo").tap();
  await expect(button(page, "Gameplay, program")).toBeVisible();
  await expect(button(page, "Pin Game")).toBeVisible();
  expect(await context.storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
  expect(outside).toEqual([]);
});

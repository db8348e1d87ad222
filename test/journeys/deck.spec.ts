import { expect } from "@playwright/test";
import { SAMPLE_PAIRING_CODE } from "../../dev/samples";
import { PHONE, PHONE_LANDSCAPE } from "../support/browser";
import { button, toggle, topSheet } from "../support/browser/locators";
import { touchDown } from "../support/browser/touch";
import { startFakeObs } from "../support/obs";
import { seedRows } from "../support/server/seed";
import { startChatServer } from "../support/twitch/chatServer";
import { test } from "./fixtures/app";
import { pairThroughForm } from "./steps/companion";
import { connectThroughForm } from "./steps/connect";
import { programOf } from "./steps/controlRoom";
import { openTab } from "./steps/navigation";
import { openAsStreamer } from "./steps/streamer";

test.use({ viewport: PHONE });

/** A tile shows its outcome only for a moment, which polling can miss. */
async function tapAndSee(tile, outcome) {
  const shown = await tile.evaluateHandle((element) => {
    const texts = [];
    new MutationObserver(() => texts.push(element.textContent)).observe(element, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });
  await tile.tap();
  await expect.poll(() => shown.jsonValue()).toContainEqual(expect.stringContaining(outcome));
}

test("the deck switches, mutes, posts and stops only on a hold, upright and sideways", async ({
  page,
  keep,
}) => {
  const obs = keep(await startFakeObs());
  const streamer = await openAsStreamer(page, keep(await startChatServer()), obs, { linked: true });
  const rounds = [
    { size: PHONE, scene: "Gameplay", text: "Hello", device: "Mic", inputName: "Shure SM7B" },
    {
      size: PHONE_LANDSCAPE,
      scene: "Just Chatting",
      text: "Goodbye",
      device: "Desktop",
      inputName: "Desktop Audio",
    },
  ];
  const messages = await seedRows(
    streamer,
    "quickMessages",
    rounds.map(({ text }) => ({ text })),
  );
  await seedRows(streamer, "tiles", [
    ...rounds.map(({ scene }) => ({ kind: "scene", refId: scene, size: "1x1" })),
    ...messages.map((refId) => ({ kind: "quickMessage", refId, size: "2x1" })),
  ]);
  const grid = page.getByTestId("deck-grid");
  const rowCount = () =>
    page.getByTestId("deck-tile").evaluateAll((tiles) => new Set(tiles.map((tile) => tile.offsetTop)).size);

  for (const { size, scene, text, device, inputName } of rounds) {
    await page.setViewportSize(size);
    await expect.poll(rowCount).toBe(size === PHONE ? 3 : 1);

    await button(grid, scene).tap();
    await expect(button(page.getByTestId("scene-column"), `${scene}, program`)).toBeVisible();
    expect(await programOf(obs)).toBe(scene);

    await toggle(page, `Mute ${device}`).tap();
    await expect.poll(() => obs.call("GetInputMute", { inputName })).toEqual({ inputMuted: true });

    await tapAndSee(button(grid, text), "Sent");

    const stop = button(page, "Hold to stop stream");
    await button(page, "Start stream").tap();
    await expect(stop).toContainText(/0:\d\d/);
    await stop.tap();
    await page.waitForTimeout(1600);
    expect(await obs.call("GetStreamStatus")).toMatchObject({ outputActive: true });
    const finger = await touchDown(stop);
    await expect(button(page, "Start stream")).toBeVisible();
    await finger.lift();
  }

  await openTab(page, "Chat");
  await expect(page.getByTestId("chat-message")).toHaveCount(2);
});

test("tiles say why they cannot be used, and work once the PC is paired", async ({ page, keep }) => {
  const obs = keep(await startFakeObs());
  const streamer = await openAsStreamer(page, keep(await startChatServer()), obs);
  const [link] = await seedRows(streamer, "links", [
    { title: "Ladder", url: "https://example.com/", favourite: false },
  ]);
  const refs = { scene: "Empty", link, light: "light:1" };
  await seedRows(
    streamer,
    "tiles",
    Object.entries(refs).map(([kind, refId]) => ({ kind, refId, size: "1x1" })),
  );
  await obs.call("RemoveScene", { sceneName: "Empty" });

  await expect(page.getByTestId("deck-tile")).toHaveText([/MissingEmpty/, /LadderNo PC/]);
  await expect(button(page, "Ladder")).toBeDisabled();
  await button(page, "Go to Settings").tap();
  await pairThroughForm(page, SAMPLE_PAIRING_CODE);
  await button(page, "Back to the show, with Starting Soon on program").tap();
  await tapAndSee(button(page, "Ladder"), "Opened");
});

test("without an account the deck has scenes, pins and Transition, and says where to arrange it", async ({
  page,
  keep,
}) => {
  const obs = keep(await startFakeObs());
  await connectThroughForm(page, obs);
  await expect(page.getByText("Arrange them on the website")).toBeVisible();

  await openTab(page, "Studio");
  await toggle(page, "Studio mode").tap();
  // The scenes move up as the pictures shrink.
  await expect(page.getByTestId("preview-picture")).toBeVisible();
  await button(page, "Gameplay").tap();
  await expect(button(page, "Gameplay, preview")).toBeVisible();
  await button(page, "Pin Webcam").tap();
  await openTab(page, "Deck");
  await button(page, "Transition").tap();
  await expect(button(page, "Starting Soon, preview")).toBeVisible();

  await button(page, "All pins").first().tap();
  await toggle(topSheet(page), "Show Webcam").tap();
  await expect
    .poll(obs.viewers)
    .toEqual({ scene: "Gameplay", sources: expect.not.arrayContaining(["Webcam"]) });
});

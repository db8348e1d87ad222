import { expect } from "@playwright/test";
import { PHONE } from "../support/browser";
import { violationsOn } from "../support/browser/accessibility";
import { button, field } from "../support/browser/locators";
import { touchDown } from "../support/browser/touch";
import { startFakeObs } from "../support/obs";
import { STREAMER } from "../support/twitch";
import { startChatServer } from "../support/twitch/chatServer";
import { test as journey } from "./fixtures/app";
import { openTab } from "./steps/navigation";
import { closeSheet } from "./steps/sheets";
import { openAsStreamer } from "./steps/streamer";

const test = journey.extend({
  stage: async ({ page, keep }, use) => {
    const stage = keep(await startChatServer({ forBrowser: true }));
    const obs = keep(await startFakeObs());
    await use({ ...stage, open: (settings) => openAsStreamer(page, stage, obs, settings) });
  },
});

const message = (page, hasText) => page.getByTestId("chat-message").filter({ hasText });
const isDrawn = (picture) => picture.evaluate(({ naturalWidth }) => naturalWidth > 0);

test("a streamer sets a channel, reads chat, connects Twitch and posts a quick message", async ({
  page,
  stage,
}) => {
  const { twitch } = stage;
  await stage.open({ channel: "", quickMessages: ["Welcome in!"] });
  await button(page, "Set channel").tap();
  await field(page, "Channel name").fill(` https://www.twitch.tv/${STREAMER.toUpperCase()} `);
  await button(page, "Save").tap();
  await expect(page.getByText("No messages yet")).toBeVisible();

  await test.step("chat is drawn with badges, emotes and mentions, and only ever as text", async () => {
    twitch.say("pike", "🎉 Kappa party", { emotes: "25:2-6", badges: "moderator/1" });
    twitch.say("oak", "Gone picture", { emotes: "missing:0-3" });
    twitch.say("luna", `<img src=x> <b>hi</b> @${STREAMER}`);
    const unwanted = twitch.say("bot", "buy viewers");
    await expect(message(page, "party")).toHaveText("pike 🎉 party");
    for (const name of ["Moderator", "Kappa"])
      await expect.poll(() => isDrawn(message(page, "party").getByAltText(name))).toBe(true);
    await expect(message(page, "oak Gone picture")).toBeVisible();
    await expect(message(page, "<img src=x> <b>hi</b>").getByTestId("chat-mention")).toHaveText(
      `@${STREAMER}`,
    );
    await expect(message(page, "buy viewers")).toBeVisible();
    twitch.deleteMessage(unwanted);
    await expect(message(page, "buy viewers")).toBeHidden();
  });

  await test.step("connecting Twitch brings follows and the chips", async () => {
    const [consent] = await Promise.all([page.waitForEvent("popup"), button(page, "Connect Twitch").tap()]);
    await consent.getByRole("link", { name: "Authorize" }).dispatchEvent("click");
    await expect(page.getByText(`Connected as ${STREAMER}`)).toBeVisible();
    twitch.giftToCommunity("moss", 50);
    await expect(button(page, "Latest event: moss gifted 50 subs")).toBeVisible();
    await expect.poll(twitch.followWatchers).toBe(1);
    twitch.follow("newcomer");
    await button(page, "Latest event: newcomer followed").tap();
    await expect(page.getByText("gifted 50 subs")).toBeVisible();
    await closeSheet(page);
  });

  await test.step("a chip posts once, and its message appears once", async () => {
    await button(page, "Post Welcome in!").dblclick();
    await expect(message(page, `${STREAMER} Welcome in!`)).toBeVisible();
  });

  await test.step("a refused message stays in the field", async () => {
    const draft = field(page, "Message");
    twitch.dropNextPost("This room is in emote-only mode.");
    await draft.fill("typed with care");
    await button(page, "Send message").tap();
    await expect(
      page.getByText("Message not sent. Twitch says: This room is in emote-only mode."),
    ).toBeVisible();
    await expect(draft).toHaveValue("typed with care");
    await draft.press("Enter");
    await expect(message(page, "typed with care")).toBeVisible();
    await expect(draft).toHaveValue("");
  });

  expect(twitch.posts).toEqual(["Welcome in!", "typed with care"]);
  await expect(message(page, "Welcome in!")).toHaveCount(1);
});

test("on a phone, scrolling up holds chat through a raid, and a dropped socket keeps it", async ({
  page,
  stage,
}) => {
  const { twitch, server } = stage;
  await page.setViewportSize(PHONE);
  await stage.open({ linked: true });
  await openTab(page, "Chat");
  await expect(button(page, "No quick messages. Add one in Settings")).toBeVisible();
  await expect(page.getByText("No messages yet")).toBeVisible();
  for (let line = 1; line <= 80; line++) twitch.say("pike", `line ${line}.`);
  await expect(message(page, "line 80.")).toBeInViewport();
  await expect(message(page, "line 58.")).toBeAttached();

  const finger = await touchDown(page.getByRole("log", { name: "Chat messages" }));
  await finger.slide(0, 70);
  await expect(button(page, "Back to latest")).toBeVisible();
  twitch.say("oak", "one more");
  await expect(button(page, "1 new message")).toBeVisible();
  const place = await message(page, "line 70.").boundingBox();
  for (let raider = 1; raider <= 600; raider++) twitch.say("raider", `raid ${raider}.`);
  await expect(button(page, "99+ new messages")).toBeVisible();
  expect(await message(page, "line 70.").boundingBox()).toEqual(place);
  await finger.lift();

  await button(page, "99+ new messages").tap();
  await expect(message(page, "raid 600.")).toBeInViewport();
  await expect.poll(() => page.getByTestId("chat-message").count()).toBeLessThan(60);

  await server.pause();
  await expect(page.getByText("Chat is offline. Trying again…")).toBeVisible();
  await expect(message(page, "raid 600.")).toBeInViewport();
  await server.resume();
  await expect(page.getByText("Chat is offline. Trying again…")).toBeHidden();
  await expect.poll(twitch.readers).toEqual([STREAMER]);
  twitch.say("oak", "back again");
  await expect(message(page, "back again")).toBeInViewport();
  await expect(message(page, "raid 600.")).toBeInViewport();

  await openTab(page, "Settings");
  await button(page, "Disconnect Twitch").tap();
  await button(page.getByLabel("Disconnect Twitch?"), "Disconnect").tap();
  await expect(button(page, "Connect Twitch")).toBeVisible();
  expect(twitch.consents()).toEqual([]);
});

test("the demo's chat is full, draws its own art offline and takes posts in a low panel", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 520 });
  await page.goto("/");
  await button(page, "Try demo").tap();
  await page.getByRole("tab", { name: "Chat" }).waitFor();
  await page.context().setOffline(true);
  await openTab(page, "Chat");
  await expect(page.getByRole("button", { name: /^Latest event/ })).toBeVisible();
  await expect(page.getByTestId("chat-message").nth(5)).toBeAttached();

  await button(page, "Write a message").tap();
  await field(page, "Message").fill("good evening lampCrown");
  await button(page, "Send message").tap();
  for (const name of ["Broadcaster", "lampCrown"])
    await expect.poll(() => isDrawn(message(page, "good evening").getByAltText(name))).toBe(true);

  await button(page, "Show quick messages").tap();
  await button(page, "Post GG").tap();
  await expect(message(page, /_demo GG$/)).toBeVisible();
  expect(await violationsOn(page, { within: "[data-testid=chat-panel]" })).toEqual([]);
});

import { expect } from "@playwright/test";
import { createLeaderboard } from "../../server/src/rank";
import { button, field, topSheet } from "../support/browser/locators";
import { ladderStats, startFakeLeaderboard } from "../support/leaderboard";
import { startFakeObs } from "../support/obs";
import { startServer } from "../support/server";
import { test } from "./fixtures/app";
import { connectThroughForm } from "./steps/connect";
import { openTab } from "./steps/navigation";
import { signInThroughForm } from "./steps/signIn";

test("a pasted profile link brings the rank card, which follows a win and outlasts the server", async ({
  page,
  keep,
}) => {
  const leaderboard = keep(await startFakeLeaderboard());
  const server = keep(await startServer({ rankSource: createLeaderboard(leaderboard.url) }));
  const card = page.getByTestId("rank-card");
  await signInThroughForm(page, server, "streamer@example.com");
  await connectThroughForm(page, keep(await startFakeObs()));
  await openTab(page, "Settings");
  await expect(card).toHaveCount(0);

  await button(page, "Player ID").tap();
  await field(page, "Player ID or profile link").fill("999");
  await expect(page.getByText("Player not found")).toBeVisible();
  await field(page, "Player ID or profile link").fill(" https://aoe4world.com/players/123-mossy_keep ");
  await expect(page.getByText("mossy_keep", { exact: true })).toBeVisible();
  await button(page, "Save").tap();
  await expect(page.getByText("123 · mossy_keep")).toBeVisible();
  await openTab(page, "Control Room");
  await expect(card).toContainText("#2,140 · 1,312 Elo1v1 · 40 W · 31 L");

  leaderboard.players[123].stats = [ladderStats({ wins: 41, rating: 1330, rank: 1987 })];
  server.clock.advance(10 * 60_000);
  await page.reload();
  await expect(card).toContainText("#1,987 · 1,330 Elo1v1 · 41 W · 31 L+18");

  await server.pause();
  await page.reload();
  await expect(card).toContainText(/#1,987 · 1,330 EloAs of .*\d:\d\d/);
  await card.getByRole("button").tap();
  const sheet = topSheet(page);
  await expect(sheet.getByText("The server does not answer")).toBeVisible();
  await expect(sheet.getByText("of 39,000 players")).toBeVisible();
  await server.resume();
  await button(sheet, "Try again").tap();
  await expect(card).toContainText("41 W · 31 L");
});

import { colord } from "colord";
import fc from "fast-check";
import { expect, test } from "vitest";
import { palettes } from "@scenelamp/contract/palette";
import { ageOf, describeEvent } from "../../src/features/chat/eventWords";
import { nameColor } from "../../src/features/chat/nameColor";
import { piecesOf } from "../../src/features/chat/pieces";
import { createTranslator } from "../../src/i18n/translator";
import { moment } from "./frames";

const { t } = createTranslator("en");
const MARKS = { text: (text) => text, emote: (text) => `[${text}]`, mention: (text) => `*${text}*` };

const pieces = (text, ranges) =>
  piecesOf({ text, emotes: ranges.map(([start, end]) => ({ id: "25", start, end })) }, "lamp_tv");
const drawn = (text, ...ranges) =>
  pieces(text, ranges)
    .map(({ kind, text }) => MARKS[kind](text))
    .join("");

test("emotes stand in the right place after emoji, in whatever order they are listed", () => {
  expect(drawn("🎉🇩🇪 Kappa 👨‍👩‍👧 Kappa!", [16, 20], [4, 8])).toBe("🎉🇩🇪 [Kappa] 👨‍👩‍👧 [Kappa]!");
});

test("no emote positions, however wrong, lose or repeat text", () => {
  const text = fc.string({ unit: fc.constantFrom("a", " ", "🎉", "@", "lamp_tv", "<b>", "語") });
  const position = fc.integer({ min: -2, max: 20 });
  const property = fc.property(text, fc.array(fc.tuple(position, position)), (typed, ranges) => {
    expect(
      pieces(typed, ranges)
        .map((piece) => piece.text)
        .join(""),
    ).toBe(typed);
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});

test.each([
  ["@Lamp_TV, hi", "*@Lamp_TV*, hi"],
  ["go lamp_tv.", "go *lamp_tv*."],
  ["@lamp_tv2 and mylamp_tv", "@lamp_tv2 and mylamp_tv"],
  ["twitch.tv/lamp_tv or me@lamp_tv.example", "twitch.tv/lamp_tv or me@lamp_tv.example"],
])("mentions in %j", (text, expected) => expect(drawn(text)).toBe(expected));

test("a message can neither turn its line round nor draw over others", () => {
  expect(drawn(`\u202eevil z${"\u0301".repeat(80)} Việt नमस्ते`)).toBe(`evil z${"\u0301".repeat(4)} Việt नमस्ते`);
});

test("every name colour can be read on both grounds of both themes", () => {
  const hex = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);
  const color = fc.oneof(hex, fc.constantFrom("", "#000000", "#FFFFFF", "#0000FF", "nonsense"));
  const property = fc.property(
    color,
    fc.string(),
    fc.constantFrom("light", "dark"),
    (chosen, login, scheme) => {
      const shade = colord(nameColor({ color: chosen, login }, scheme));
      for (const ground of ["panel", "well"])
        expect(shade.contrast(palettes[scheme][ground])).toBeGreaterThanOrEqual(4.5);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 500 });
  expect(colord(nameColor({ color: "#0000FF", login: "scout" }, "dark")).hue()).toBe(240);
});

test.each([
  [{ type: "follow", amount: null }, "pike followed"],
  [{ type: "sub", amount: 1 }, "pike subscribed"],
  [{ type: "sub", amount: 14 }, "pike subscribed for 14 months"],
  [{ type: "sub", amount: 50, gift: true }, "pike gifted 50 subs"],
  [{ type: "sub", amount: 1, gift: true, user: "" }, "Someone gifted a sub"],
  [{ type: "raid", amount: 1200 }, "pike raided with 1,200"],
  [{ type: "bits", amount: 1 }, "pike cheered 1 bit"],
])("%j in words", (event, expected) => {
  const { name, deed } = describeEvent({ user: "pike", ...event }, t);
  expect(`${name} ${deed}`).toBe(expected);
});

test("an event's age is short, and never negative on a device whose clock is behind", () => {
  const ages = [-600, 59, 60, 3599, 7200, 200_000].map((seconds) => ageOf(moment(0), seconds * 1000, t));
  expect(ages).toEqual(["now", "now", "1 min", "59 min", "2 h", "2 d"]);
});

import { titleRule } from "@scenelamp/contract/input";
import { shortAddress, titleForLink, titleForSound } from "@scenelamp/contract/wording";
import { expect, test } from "vitest";

test.each([
  ["https://www.example.com/", "example.com", "example.com"],
  ["https://example.com/a/@b/?key=secret#c", "example.com/a/@b", "example.com"],
  ["http://admin:secret@nas.local:8080/ui", "nas.local:8080/ui", "nas.local:8080"],
])("%s shows as %s and suggests the title %s", (url, address, title) => {
  expect(shortAddress(url)).toBe(address);
  expect(titleForLink(url)).toBe(title);
});

test.each([
  ["C:\\Music\\Air horn.mp3", "Air horn"],
  ["/home/ada/Music/take.2.wav", "take.2"],
  [`C:\\${"🎺".repeat(60)}.mp3`, `${"🎺".repeat(39)}…`],
])("%s suggests a title that can be saved", (path, title) => {
  expect(titleRule.parse(titleForSound(path))).toBe(title);
});

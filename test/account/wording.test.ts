import { codeSoFar, trialDaysLeft } from "@scenelamp/contract/wording";
import { expect, test } from "vitest";

test.each([
  ["48", "48"],
  [" 482 913\n", "482913"],
  ["４８２９１３", "482913"],
  ["For 10 minutes, your code is 482-913.", "482913"],
  ["4829137", "482913"],
  ["no code", ""],
])("typing or pasting %j gives the code %j", (text, code) => expect(codeSoFar(text)).toBe(code));

test.each([
  ["trial", "2027-01-01T12:00:01Z", 14],
  ["trial", "2027-01-14T11:59:00Z", 2],
  ["trial", "2027-01-15T11:59:00Z", 1],
  ["trial", "2020-01-01T00:00:00Z", 14],
  ["trial", "2030-01-01T00:00:00Z", 1],
  ["expired", "2027-01-10T00:00:00Z", 0],
])("on the plan %s, a device that reads %s counts %d days", (plan, now, days) => {
  expect(trialDaysLeft({ plan, trialEndsAt: "2027-01-15T12:00:00Z" }, Date.parse(now))).toBe(days);
});

import fc from "fast-check";
import { expect, it } from "vitest";
import { createHoldRule } from "../../src/features/outputs/holdRule";
import { openLiveShow, openShow } from "../support/app/simulatedShow";
import { pass } from "../support/waiting";

function withRule(show) {
  const rule = createHoldRule(show, "stream");
  show.onDispose(rule.watch());
  return { ...show, rule };
}

const BREAKS = {
  "letting go": ({ rule }) => rule.fingerUp(),
  "sliding off": ({ rule }) => rule.cancel(),
  "a moment in the background": ({ foreground }) =>
    [false, true].forEach((isOn) => foreground.setState(isOn)),
  "a lost link that comes back": ({ pc }) => pc.drop(),
  async "a stop and a new start on the PC"({ pc }) {
    await pc.call("StopStream");
    await pass(300);
    await pc.call("StartStream");
  },
};

it("stops on an unbroken hold, and lifting that finger later starts nothing", async () => {
  const { rule, outputs, pc, toastTexts } = withRule(await openLiveShow());
  rule.fingerDown();
  rule.fingerHeld();
  await pass(2000);
  rule.fingerUp();
  expect(outputs.phaseOf("stream")).toBe("off");
  expect(pc.received("StartStream")).toEqual([]);
  expect(toastTexts()).toEqual([]);
});

it.each(Object.keys(BREAKS))("cancels a hold on %s", async (name) => {
  const show = withRule(await openLiveShow());
  show.rule.fingerDown();
  await BREAKS[name](show);
  await pass(1200);
  expect(show.obs.store.getState().status).toBe("ready");
  show.rule.fingerHeld();
  expect(show.outputs.phaseOf("stream")).toBe("running");
  expect(show.pc.received("StopStream")).toEqual([]);
});

it("explains the hold after a short tap", async () => {
  const { rule, toastTexts } = withRule(await openLiveShow());
  rule.fingerDown();
  rule.fingerUp();
  expect(toastTexts()).toEqual([expect.stringContaining("hold the button")]);
});

it("keeps a hold going while OBS loses the streaming service", async () => {
  const { rule, outputs, pc } = withRule(await openLiveShow());
  rule.fingerDown();
  await pc.service.kill();
  await pass(1500);
  rule.fingerHeld();
  await pass(1000);
  expect(outputs.phaseOf("stream")).toBe("off");
});

it("does nothing with a press that began before the stream was live", async () => {
  const { rule, outputs, pc } = withRule(await openShow());
  rule.fingerDown();
  await pc.call("StartStream");
  await pass(1500);
  rule.fingerHeld();
  rule.fingerUp();
  expect(outputs.phaseOf("stream")).toBe("running");
  expect(pc.received("StartStream")).toEqual([]);
});

it("asks a screen reader or keyboard to confirm a stop, and withdraws the question with the link", async () => {
  const { rule, outputs, pc } = withRule(await openShow());
  rule.activate();
  await pass(1000);
  rule.activate();
  expect(rule.store.getState()).toBe("asking");
  pc.drop();
  await pass(2000);
  rule.confirm();
  expect(outputs.phaseOf("stream")).toBe("running");
  rule.activate();
  rule.confirm();
  expect(outputs.phaseOf("stream")).toBe("stopping");
});

it("stops only when the finger's landing directly precedes its full hold", async () => {
  const moves = fc.array(fc.constantFrom("fingerDown", "fingerHeld", "fingerUp", "cancel", "activate"));
  const property = fc.asyncProperty(moves, async (names) => {
    const { rule, pc, dispose } = withRule(await openLiveShow());
    names.forEach((name) => rule[name]());
    expect(pc.received("StopStream")).toHaveLength(names.join().includes("fingerDown,fingerHeld") ? 1 : 0);
    dispose();
  });
  await fc.assert(property, { seed: 5, numRuns: 100 });
});

import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { channelOrder, inputIn } from "../../src/features/mixer/channels";
import { openShow } from "../support/app/simulatedShow";
import { pass } from "../support/waiting";

const MIC = "Shure SM7B";
const orderOf = ({ desk, choices }) => channelOrder(desk.getState(), choices.getState().picks);
const micOf = ({ desk, choices }) => inputIn(desk.getState(), choices.getState().picks, "mic");
const soundOf = ({ desk }, name) => desk.getState().sounds.get(name);
const rename = (pc, inputName, newInputName) => pc.call("SetInputName", { inputName, newInputName });
const addInput = (pc, inputName) =>
  pc.call("CreateInput", { sceneName: "Empty", inputName, inputKind: "ffmpeg_source" });

describe("channels", () => {
  it("lists only inputs with audio, Mic and Desktop first whatever their names", async () => {
    const { mixer } = await openShow({ audioInputs: 10 });
    const numbered = Array.from({ length: 10 }, (_, index) => `Audio ${index + 1}`);
    expect(orderOf(mixer)).toEqual([MIC, "Desktop Audio", ...numbered, "Game Capture", "Music", "Webcam"]);
  });

  it("follows inputs that are added, renamed and removed", async () => {
    const { mixer, pc } = await openShow();
    await addInput(pc, "__proto__");
    await rename(pc, MIC, "Zoom H6");
    await pc.call("RemoveInput", { inputName: "Music" });
    await pass(1000);
    expect(orderOf(mixer)).toEqual(["Zoom H6", "Desktop Audio", "__proto__", "Game Capture", "Webcam"]);
  });

  it("trusts a removal over a list that still has the input", async () => {
    const { mixer, pc } = await openShow();
    pc.world.emit("InputRemoved", { inputName: "Music" });
    await addInput(pc, "Jingle");
    await pass(1000);
    expect(orderOf(mixer)).toContain("Jingle");
    expect(orderOf(mixer)).not.toContain("Music");
  });

  it("loads the channels of another scene collection", async () => {
    const { mixer, pc } = await openShow();
    void pc.call("SetCurrentSceneCollection", { sceneCollectionName: "Podcast" });
    await pass(2000);
    expect(orderOf(mixer)).toEqual([MIC, "Desktop Audio"]);
  });

  it("keeps hidden channels and picks through a rename and a restart, for their own connection", async () => {
    const before = (pc) => pc.call("RemoveInput", { inputName: MIC });
    const first = await openShow({ before });
    expect(micOf(first.mixer)).toBeUndefined();
    first.mixer.pick("mic", "Webcam");
    first.mixer.setHidden("Music", true);
    await rename(first.pc, "Webcam", "Headset");
    await rename(first.pc, "Music", "Radio");
    await pass(100);
    expect(orderOf(first.mixer)[0]).toBe("Headset");
    first.dispose();

    const { mixer, connect } = await openShow({ before, device: { storage: first.storage } });
    expect(mixer.choices.getState()).toEqual({ hidden: ["Radio"], picks: { mic: "Headset" } });
    expect(micOf(mixer), "this OBS has no such input").toBeUndefined();
    await connect("laptop");
    expect(mixer.choices.getState()).toEqual({ hidden: [], picks: {} });
  });

  it("prefers OBS's global device to a pick", async () => {
    const { mixer } = await openShow();
    mixer.pick("mic", "Webcam");
    expect(micOf(mixer)).toBe(MIC);
  });
});

describe("mute and fader", () => {
  it("shows a mute at once, and takes it back with a warning if OBS refuses", async () => {
    const { mixer, pc, toastTexts } = await openShow();
    pc.refuse("SetInputMute");
    const outcome = mixer.setMuted(MIC, true);
    expect(mixer.wishedMutes.getState().get(MIC)).toBe(true);
    expect(await outcome).toBe(false);
    expect(soundOf(mixer, MIC).isMuted).toBe(false);
    expect(toastTexts()).toEqual([`OBS did not mute ${MIC}. Viewers may still hear it.`]);
  });

  it("never raises a fader past 0 dB, is silent at its foot, and shows a gain that was set on the PC", async () => {
    const { mixer, pc } = await openShow();
    const gain = async () => (await pc.call("GetInputVolume", { inputName: MIC })).inputVolumeMul;
    await mixer.setVolume(MIC, -60);
    expect(await gain()).toBe(0);
    await mixer.setVolume(MIC, 12);
    expect(await gain()).toBe(1);
    await pc.call("SetInputVolume", { inputName: MIC, inputVolumeDb: 6 });
    await pass(0);
    expect(soundOf(mixer, MIC).volumeDb).toBeCloseTo(6);
  });

  it("sends a drag over a slow link as its first and its last position", async () => {
    const { mixer, pc } = await openShow();
    pc.delay("SetInputVolume", 200);
    for (let db = -1; db >= -30; db--) void mixer.setVolume(MIC, db);
    await pass(1000);
    expect(pc.received("SetInputVolume").map(({ inputVolumeDb }) => inputVolumeDb)).toEqual([-1, -30]);
  });

  it("does not let a slow list undo a newer mute", async () => {
    const { mixer, pc } = await openShow();
    pc.delayReply("GetInputVolume", 500, { times: 1 });
    await addInput(pc, "Jingle");
    await pass(100);
    await pc.call("SetInputMute", { inputName: MIC, inputMuted: true });
    await pass(0);
    const seen = new Set();
    mixer.desk.subscribe(() => seen.add(soundOf(mixer, MIC)?.isMuted));
    await pass(1000);
    expect(seen).toEqual(new Set([true]));
  });

  it("ends up agreeing with OBS however taps, events and replies overtake each other", async () => {
    const step = fc.record({ isOnPc: fc.boolean(), inputMuted: fc.boolean(), pause: fc.nat(60) });
    const delays = fc.array(fc.nat(120), { minLength: 1 });
    const { mixer, pc } = await openShow();
    const property = fc.asyncProperty(fc.array(step), delays, async (steps, waits) => {
      let count = 0;
      const wait = () => waits[count++ % waits.length];
      const undo = [pc.delayEvents("*", wait), pc.delay("SetInputMute", wait), pc.delayReply("*", wait)];
      for (const { isOnPc, inputMuted, pause } of steps) {
        void (isOnPc
          ? pc.call("SetInputMute", { inputName: MIC, inputMuted })
          : mixer.setMuted(MIC, inputMuted));
        await pass(pause);
      }
      await pass(3000);
      undo.forEach((end) => end());
      expect(mixer.wishedMutes.getState().size).toBe(0);
      expect(await pc.call("GetInputMute", { inputName: MIC })).toEqual({
        inputMuted: soundOf(mixer, MIC).isMuted,
      });
    });
    await fc.assert(property, { seed: 6, numRuns: 100 });
  });
});

import { expect, it } from "vitest";
import { openShow } from "../support/app/simulatedShow";
import { pass } from "../support/waiting";

const MIC = "Shure SM7B";

async function openMeters() {
  const show = await openShow();
  const meters = { levels: new Map(), events: 0 };
  show.obs.on("InputVolumeMeters", () => meters.events++);
  return {
    ...show,
    meters,
    mic: () => meters.levels.get(MIC),
    speak: (...peaks) => (show.pc.world.collection.sources.get(MIC).sound = () => peaks),
    watch: () => show.mixer.watchLevels((levels) => (meters.levels = levels)),
    async eventsInASecond() {
      meters.events = 0;
      await pass(1000);
      return meters.events;
    },
  };
}

it("has OBS send meters only while they are watched in the foreground, also after a reconnect", async () => {
  const { watch, eventsInASecond, foreground, pc } = await openMeters();
  expect(await eventsInASecond()).toBe(0);
  const stop = watch();
  expect(await eventsInASecond()).toBe(20);
  foreground.setState(false);
  expect(await eventsInASecond()).toBe(0);
  foreground.setState(true);
  pc.drop();
  await pass(2000);
  expect(await eventsInASecond()).toBe(20);
  stop();
  expect(await eventsInASecond()).toBe(0);
});

it("shows the loudest speaker in dB after the fader, muted or not", async () => {
  const { watch, speak, mic, mixer } = await openMeters();
  speak(0.01, 0.1);
  await mixer.setVolume(MIC, -6);
  watch();
  await pass(100);
  expect(mic().db).toBeCloseTo(-26);
  await mixer.setMuted(MIC, true);
  await pass(3000);
  expect(mic().db).toBeCloseTo(-26);
});

it("lets the bar fall while the peak is held, and then drops the peak", async () => {
  const { watch, speak, mic } = await openMeters();
  speak(1.5);
  watch();
  await pass(50);
  speak(0.01);
  await pass(1000);
  expect(mic()).toMatchObject({ db: expect.closeTo(-23.5), peakDb: 0 });
  await pass(3000);
  expect(mic()).toMatchObject({ db: expect.closeTo(-40), peakDb: expect.closeTo(-40) });
});

it("takes zero, no speakers, an absent input and a null entry for silence", async () => {
  const { watch, meters, pc } = await openMeters();
  watch();
  const inputs = [
    null,
    { inputName: MIC, inputLevelsMul: [[0, 0, 0]] },
    { inputName: "Webcam", inputLevelsMul: [] },
    { inputName: "Music", inputLevelsMul: [[0.1, 0.2, 0.2]] },
  ];
  pc.world.emit("InputVolumeMeters", { inputs });
  await pass(0);
  expect([...meters.levels.keys()]).toEqual(["Music"]);
});

it("empties the meters when OBS goes quiet, and changes no store for a level", async () => {
  const { watch, meters, mixer, pc } = await openMeters();
  const desk = mixer.desk.getState();
  watch();
  await pass(500);
  expect(meters.levels.size).toBe(3);
  expect(mixer.desk.getState()).toBe(desk);
  pc.drop();
  await pass(800);
  expect(meters.levels.size).toBe(0);
});

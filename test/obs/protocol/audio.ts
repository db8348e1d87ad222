import { expect, test } from "vitest";
import { METER_EVENTS, STATE_EVENTS } from "../../../src/features/obs";
import { waitFor } from "../../support/waiting";
import { connect, connectAt } from "./client";

const MIC = "Shure SM7B";

export function audioCases(lab) {
  test("the devices are named, and only inputs with audio have a mute and a volume", async () => {
    const client = await connect(lab.obs);
    expect(await client.call("GetSpecialInputs")).toMatchObject({
      desktop1: "Desktop Audio",
      mic1: MIC,
      mic2: null,
    });
    const names = (await client.call("GetInputList")).inputs.map(({ inputName }) => inputName);
    expect(names).toEqual(expect.arrayContaining([MIC, "Desktop Audio", "Music", "Backdrop"]));
    expect(names).not.toContain("Lower Third");
    expect(await client.refusal("GetInputMute", { inputName: "Backdrop" })).toBe(604);
    expect(await client.refusal("GetInputVolume", { inputName: "Backdrop" })).toBe(604);
  });

  test("a volume is given both ways, silence is -100 dB, and a mute is announced even if unchanged", async () => {
    const client = await connect(lab.obs);
    const inputName = "Music";
    await client.call("SetInputVolume", { inputName, inputVolumeDb: -6 });
    await client.hears("InputVolumeChanged", {
      inputName,
      inputVolumeDb: expect.closeTo(-6),
      inputVolumeMul: expect.closeTo(0.5),
    });
    await client.call("SetInputVolume", { inputName, inputVolumeMul: 0 });
    expect(await client.call("GetInputVolume", { inputName })).toEqual({
      inputVolumeDb: -100,
      inputVolumeMul: 0,
    });
    expect(await client.refusal("SetInputVolume", { inputName, inputVolumeDb: -101 })).toBe(402);
    await client.call("SetInputMute", { inputName, inputMuted: false });
    await client.hears("InputMuteStateChanged", { inputName, inputMuted: false });
  });

  test("meters come only on request and only for what is on air; a muted one keeps its input peak", async () => {
    const client = await connectAt(lab.obs, { program: "Just Chatting" });
    await client.call("SetInputMute", { inputName: MIC, inputMuted: true });
    await client.settle();
    expect(client.heard("InputVolumeMeters")).toEqual([]);

    client.subscribe(STATE_EVENTS | METER_EVENTS);
    const sound = expect.toSatisfy((level) => level > 0 && level <= 1);
    await waitFor(() => {
      const { inputs } = client.heard("InputVolumeMeters").at(-1);
      expect(Object.fromEntries(inputs.map((input) => [input.inputName, input.inputLevelsMul]))).toEqual({
        "Desktop Audio": Array(2).fill([sound, sound, sound]),
        [MIC]: Array(2).fill([0, 0, sound]),
        Webcam: [],
      });
    });
  });
}

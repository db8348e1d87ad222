import { createStore } from "zustand/vanilla";
import { withEntry, withoutEntry } from "../../shared/maps";
import { createRereader, ignoreObsFailure, type ObsLink } from "../obs";
import { EMPTY_DESK, renamed, SILENT_DB, type Desk, type Sound } from "./channels";

/** OBS refuses these requests for an input without audio, which is how such inputs are told apart. */
async function readSounds(obs: ObsLink, names: string[]) {
  const subjects = names.map((inputName) => ({ inputName }));
  const [mutes, volumes] = await Promise.all([
    obs.requestEach("GetInputMute", subjects),
    obs.requestEach("GetInputVolume", subjects),
  ]);
  return names.flatMap((name, index): [string, Sound][] => {
    const [mute, volume] = [mutes[index], volumes[index]];
    return mute && volume
      ? [[name, { isMuted: mute.inputMuted, volumeDb: volume.inputVolumeDb ?? SILENT_DB }]]
      : [];
  });
}

async function readDesk(obs: ObsLink) {
  const [{ inputs }, { mic1, mic2, mic3, mic4, desktop1, desktop2 }] = await Promise.all([
    obs.request("GetInputList"),
    obs.request("GetSpecialInputs"),
  ]);
  return {
    sounds: await readSounds(
      obs,
      inputs.map(({ inputName }) => inputName as string),
    ),
    devices: { mic: [mic1, mic2, mic3, mic4].filter(Boolean), desktop: [desktop1, desktop2].filter(Boolean) },
  };
}

/** Follows OBS's audio inputs, with their mutes and faders. */
export function trackDesk(obs: ObsLink) {
  const store = createStore<Desk>(() => EMPTY_DESK);
  /** OBS can go on listing an input after it has reported its removal. */
  const removed = new Set<string>();
  /** For these, the list that is being read may already be out of date. */
  const changedMeanwhile = new Set<string>();

  function update(name: string, change: Partial<Sound>) {
    const { sounds } = store.getState();
    const sound = sounds.get(name);
    if (sound) store.setState({ sounds: withEntry(sounds, name, { ...sound, ...change }) });
  }

  const rereadSound = createRereader(
    (name: string) => readSounds(obs, [name]),
    (found) => found.forEach(([name, sound]) => update(name, sound)),
  );

  /** Events overtake each other, so a read has the last word. */
  function believe(name: string, change: Partial<Sound>) {
    changedMeanwhile.add(name);
    update(name, change);
    rereadSound(name).catch(ignoreObsFailure);
  }

  const rereadDesk = createRereader(
    () => {
      changedMeanwhile.clear();
      return readDesk(obs);
    },
    ({ sounds, devices }) => {
      const listed = new Map(sounds.filter(([name]) => !removed.has(name)));
      for (const name of changedMeanwhile) {
        const newer = store.getState().sounds.get(name);
        if (newer && listed.has(name)) listed.set(name, newer);
        rereadSound(name).catch(ignoreObsFailure);
      }
      store.setState({ devices, sounds: listed });
    },
  );

  function welcome(name: string) {
    removed.delete(name);
    rereadDesk().catch(ignoreObsFailure);
  }

  obs.on("InputMuteStateChanged", ({ inputName, inputMuted }) => believe(inputName, { isMuted: inputMuted }));
  obs.on("InputVolumeChanged", ({ inputName, inputVolumeDb }) =>
    believe(inputName, { volumeDb: inputVolumeDb ?? SILENT_DB }),
  );
  obs.on("InputCreated", ({ inputName }) => welcome(inputName));
  obs.on("InputNameChanged", ({ oldInputName, inputName }) => {
    store.setState((desk) => renamed(desk, oldInputName, inputName));
    welcome(inputName);
  });
  obs.on("InputRemoved", ({ inputName }) => {
    removed.add(inputName);
    store.setState(({ sounds }) => ({ sounds: withoutEntry(sounds, inputName) }));
  });
  obs.onLoad(() => {
    removed.clear();
    return rereadDesk();
  });
  obs.onReset(() => store.setState(EMPTY_DESK));

  return { store, believe };
}

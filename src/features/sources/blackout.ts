import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import type { Readable } from "../../shared/device";
import { withEntry } from "../../shared/maps";
import { createRereader, ignoreObsFailure, type ObsLink } from "../obs";
import type { Scenes } from "../scenes";
import type { Containers } from "./state";
import { placedIn, routesFrom } from "./tree";

/** Cameras, captures and media. Of other kinds OBS may air a copy, which no request can reach. */
const NEVER_COPIED =
  /dshow|v4l2|av_?capture|decklink|(game|monitor|display|screen)_capture|xshm|xcomposite|ffmpeg|vlc/;

interface BlackoutNeeds {
  obs: ObsLink;
  scenes: Scenes;
  containers: Readable<Containers>;
  aired: Readable<{ containers: Containers }>;
}

/**
 * After studio mode's Fade to Black, OBS names a program scene and pictures it as ever. The only sign
 * is that none of its sources is active.
 */
export function watchForBlackout({ obs, scenes, containers, aired }: BlackoutNeeds): Readable<boolean> {
  const store = createStore(() => false);
  let witnesses: string[] = [];

  function findWitnesses() {
    const { studioMode, program, isTransitioning, isReairing } = scenes.store.getState();
    if (!studioMode || program === null || isTransitioning || isReairing) return [];
    const onAir = withEntry(containers.getState(), program, aired.getState().containers.get(program) ?? []);
    return [...routesFrom(onAir, program)]
      .flatMap(([container, { isOpen }]) => (isOpen ? placedIn(onAir, container) : []))
      .filter(({ isShown, kind }) => isShown && NEVER_COPIED.test(kind))
      .map(({ name }) => name);
  }

  const reread = createRereader(
    () =>
      obs.requestEach(
        "GetSourceActive",
        witnesses.map((sourceName) => ({ sourceName })),
      ),
    (answers) => store.setState(answers.length > 0 && answers.every((each) => each?.videoActive === false)),
  );
  const check = () => void reread().catch(ignoreObsFailure);

  for (const part of [scenes.store, containers, aired]) {
    part.subscribe(() => {
      const found = findWitnesses();
      if (shallow(found, witnesses)) return;
      witnesses = found;
      check();
    });
  }
  // Sources stay active until the sound has faded too.
  obs.on("SceneTransitionEnded", check);
  obs.store.subscribe(({ status }, before) => status === "ready" && before.status !== "ready" && check());

  return store;
}

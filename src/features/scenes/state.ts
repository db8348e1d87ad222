import { replaceEqualDeep } from "@tanstack/react-query";
import { renamed, type Identity } from "../../shared/identity";

/** Which collection of which OBS is open. Pins and hidden scenes are kept for each. */
export interface Home {
  connectionId: string;
  collection: string;
}

export interface Stage {
  program: string | null;
  preview: string | null;
  studioMode: boolean;
}

export interface TransitionSetup {
  transitions: { name: string; isCut: boolean }[];
  transition: string | null;
  /** Null for a transition of fixed length. */
  durationMs: number | null;
}

export interface ScenesState extends Stage, TransitionSetup {
  home: Home | null;
  collections: string[];
  /** Top first, as OBS lists them. */
  scenes: Identity[];
  /** The canvas's width over its height. */
  aspect: number;
  previous: string | null;
  isTransitioning: boolean;
  isReairing: boolean;
}

export const NO_SCENES: ScenesState = {
  home: null,
  collections: [],
  scenes: [],
  aspect: 16 / 9,
  program: null,
  preview: null,
  previous: null,
  studioMode: false,
  transitions: [],
  transition: null,
  durationMs: null,
  isTransitioning: false,
  isReairing: false,
};

type Loaded = Partial<Omit<ScenesState, "previous" | "isTransitioning" | "isReairing">>;

export type ScenesChange =
  | { type: "reset" }
  | { type: "loaded"; loaded: Loaded }
  | { type: "staged"; stage: Partial<Stage> }
  | { type: "renamed"; from: string; to: string }
  | { type: "learned"; facts: Partial<Omit<ScenesState, keyof Stage>> };

function change(state: ScenesState, action: ScenesChange): ScenesState {
  switch (action.type) {
    case "reset":
      return NO_SCENES;
    case "loaded":
      return {
        ...NO_SCENES,
        ...action.loaded,
        previous: action.loaded.program === state.program ? state.previous : null,
      };
    case "staged": {
      const staged = { ...state, ...action.stage };
      return {
        ...staged,
        previous: staged.program === state.program ? state.previous : state.program,
        // Re-airing displaces the preview for a moment, and then puts it back.
        preview: state.isReairing && staged.studioMode ? state.preview : staged.preview,
      };
    }
    case "renamed": {
      const follow = (name: string | null) => (name === action.from ? action.to : name);
      return {
        ...state,
        scenes: state.scenes.map((scene) => renamed(scene, action.from, action.to)),
        program: follow(state.program),
        preview: follow(state.preview),
        previous: follow(state.previous),
      };
    }
    case "learned":
      return { ...state, ...action.facts };
  }
}

/** Whatever a read finds unchanged keeps its identity, so that nothing renders for it. */
export const reduceScenes = (state: ScenesState, action: ScenesChange) =>
  replaceEqualDeep(state, change(state, action));

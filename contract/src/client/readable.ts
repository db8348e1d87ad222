import type { StoreApi } from "zustand/vanilla";

/** A store that others read and follow, and only its owner changes. */
export type Readable<State> = Omit<StoreApi<State>, "setState">;

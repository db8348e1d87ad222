import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { openRecord } from "../../shared/storedRecord";
import type { ObsLink } from "../obs";
import { SLOTS, type Slot } from "./channels";

const choicesSchema = z.object({
  hidden: z.array(z.string()),
  picks: z.partialRecord(z.enum(SLOTS), z.string()),
});
type Choices = z.infer<typeof choicesSchema>;

const NO_CHOICES: Choices = { hidden: [], picks: {} };

/** The hidden channels and the inputs picked for Mic and Desktop, kept for each saved connection. */
export async function openChoices({ obs, ...core }: Core & { obs: ObsLink }) {
  const record = await openRecord(core, {
    key: "mixer",
    version: 1,
    schema: z.record(z.string(), choicesSchema),
    initial: {},
  });
  const current = () => record.getState()[obs.store.getState().targetId ?? ""] ?? NO_CHOICES;
  const store = createStore(current);
  for (const source of [record, obs.store]) source.subscribe(() => store.setState(current(), true));

  function save(change: Partial<Choices>) {
    const { targetId } = obs.store.getState();
    if (targetId !== null) record.setState({ [targetId]: { ...current(), ...change } });
  }

  const pick = (slot: Slot, name: string) => save({ picks: { ...current().picks, [slot]: name } });

  function setHidden(name: string, isHidden: boolean) {
    const { hidden } = current();
    if (hidden.includes(name) === isHidden) return;
    save({ hidden: isHidden ? [...hidden, name] : hidden.filter((other) => other !== name) });
  }

  obs.on("InputNameChanged", ({ oldInputName, inputName }) => {
    const { hidden, picks } = current();
    setHidden(inputName, hidden.includes(oldInputName));
    setHidden(oldInputName, false);
    for (const slot of SLOTS) if (picks[slot] === oldInputName) pick(slot, inputName);
  });

  return { choices: store as Readable<Choices>, pick, setHidden };
}

import type { Core } from "../../../shared/core";
import type { Scenes } from "../../scenes";
import type { SourcesMirror } from "../mirror";
import { itemAt, keyOf, type Address } from "../state";
import { describePin, findPinned, pinSchema, renamePin, type Pin } from "./pin";

export const PINS = { key: "pins", entry: pinSchema, sceneOf: (pin: Pin) => pin.scene };

/** Only the user deletes a pin: a quitting OBS reports every source as removed. */
export async function createPins({ newId }: Core, scenes: Scenes, mirror: SourcesMirror) {
  const { store, update } = await scenes.openList(PINS);
  const collection = () => ({ scenes: scenes.store.getState().scenes, containers: mirror.store.getState() });

  function upToDate(pin: Pin) {
    const item = findPinned(collection(), pin);
    return { ...pin, ...(item && describePin(collection(), item, pin.scene)) };
  }

  const isAt = (address: Address) => (pin: Pin) => {
    const item = findPinned(collection(), pin);
    return item !== undefined && keyOf(item) === keyOf(address);
  };

  mirror.onRenamed((from, to) => update((pins) => pins.map((pin) => renamePin(pin, from, to))));
  mirror.settled.subscribe((isSettled) => isSettled && update((pins) => pins.map(upToDate)));

  return {
    store,
    pin(address: Address) {
      const item = itemAt(mirror.store.getState(), address);
      const description = item && describePin(collection(), { ...item, container: address.container });
      if (description)
        update((pins) => (pins.some(isAt(address)) ? pins : [...pins, { id: newId(), ...description }]));
    },
    unpin: (id: string) => update((pins) => pins.filter((pin) => pin.id !== id)),
    /** Puts a pin where another is. A scene's list shows only some, so places there mean nothing here. */
    move(id: string, targetId: string) {
      update((pins) => {
        const place = pins.findIndex((pin) => pin.id === targetId);
        const others = pins.filter((pin) => pin.id !== id);
        return place < 0
          ? pins
          : [...others.slice(0, place), ...pins.filter((pin) => pin.id === id), ...others.slice(place)];
      });
    },
  };
}

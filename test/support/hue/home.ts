export const hueError = (type, address, description) => ({ error: { type, address, description } });

const light = (serial, name, type, state) => ({
  name,
  type,
  uniqueid: `00:17:88:01:0a:0b:0c:0${serial}-0b`,
  state: { alert: "none", reachable: true, ...state },
});

/** The lights and groups of a bridge, as its API lists them. */
export const hueHome = () => ({
  lights: {
    1: light(1, "Key light", "Extended color light", { on: true, bri: 203 }),
    2: light(2, "Shelf", "Dimmable light", { on: false, bri: 60 }),
    3: light(3, "Neon sign", "On/Off plug-in unit", { on: true }),
    5: light(5, "Hallway", "Dimmable light", { on: true, bri: 0, reachable: false }),
    6: light(6, "Repeater", "Range extender", {}),
  },
  groups: {
    1: { name: "Studio", type: "Room", lights: ["1", "2", "3"] },
    2: { name: "Backdrop", type: "Zone", lights: ["2", "3"] },
    3: { name: "Attic", type: "Room", lights: [] },
    200: { name: "Sync area", type: "Entertainment", lights: ["1"] },
  },
});

export function setLight(home, number, body) {
  const { state } = home.lights[number];
  const onFirst = Object.entries(body).sort(([a], [b]) => Number(b === "on") - Number(a === "on"));
  return onFirst.map(([name, value]) => {
    const address = `/lights/${number}/state/${name}`;
    if (!(name in state)) return hueError(6, address, `parameter, ${name}, not available`);
    if (name === "bri" && !(Number.isInteger(value) && value >= 1 && value <= 254))
      return hueError(7, address, `invalid value, ${value}, for parameter, bri`);
    if (name === "bri" && !state.on)
      return hueError(201, address, "parameter, bri, is not modifiable. Device is set to off.");
    state[name] = value;
    return { success: { [address]: value } };
  });
}

/** A group reports success whatever its lights make of the command. */
export function setGroup(home, number, body) {
  for (const member of home.groups[number].lights) setLight(home, member, body);
  return Object.entries(body).map(([name, value]) => ({
    success: { [`/groups/${number}/action/${name}`]: value },
  }));
}

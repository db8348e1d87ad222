import type { Connection } from "./connection";

/** Open connections by a key, oldest first. A connection leaves by closing. */
export function createGroups() {
  const groups = new Map<string, Set<Connection>>();
  return {
    keys: () => [...groups.keys()],
    of: (key: string) => [...(groups.get(key) ?? [])],
    join(key: string, connection: Connection) {
      const group = groups.get(key) ?? new Set();
      groups.set(key, group.add(connection));
      connection.onClose(() => {
        group.delete(connection);
        if (group.size === 0) groups.delete(key);
      });
    },
  };
}

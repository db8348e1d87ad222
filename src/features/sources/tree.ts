import { opensUp, type Address, type Containers, type Item } from "./state";

export type PlacedItem = Item & Address;

export interface Route {
  /** The groups and nested scenes on the way down, outermost first. */
  through: string[];
  /** Whether all of them are shown. */
  isOpen: boolean;
}

export const placedIn = (containers: Containers, container: string): PlacedItem[] =>
  (containers.get(container) ?? []).map((item) => ({ ...item, container }));

/** The scene and every container inside it, each with its way there: a shown one, if it has one. */
export function routesFrom(containers: Containers, scene: string) {
  const routes = new Map<string, Route>();
  function visit(container: string, route: Route) {
    const known = routes.get(container);
    if (known && (known.isOpen || !route.isOpen)) return;
    routes.set(container, route);
    for (const item of containers.get(container)?.filter(opensUp) ?? []) {
      visit(item.name, { through: [...route.through, item.name], isOpen: route.isOpen && item.isShown });
    }
  }
  visit(scene, { through: [], isOpen: true });
  return routes;
}

export const groupsOf = (containers: Containers, scene: string) =>
  (containers.get(scene) ?? []).filter(({ kind }) => kind === "group").map(({ name }) => name);

/** Every use of a source, in any scene or group. */
export const usesOf = (containers: Containers, source: string): PlacedItem[] =>
  [...containers].flatMap(([container, items]) =>
    items.filter(({ name }) => name === source).map((item) => ({ ...item, container })),
  );

/** The container and all that hold it, however indirectly: the pictures that a change in it alters. */
export function withAncestors(containers: Containers, container: string) {
  const found = new Set([container]);
  for (const name of found) for (const use of usesOf(containers, name)) found.add(use.container);
  return found;
}

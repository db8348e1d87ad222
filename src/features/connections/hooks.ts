import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import { useSweep } from "../../shared/lan/useSweep";
import { useLink } from "../obs";
import type { Connections } from "./connections";
import { suggestMove } from "./discovery";

export const [ConnectionsContext, useConnections] = featureContext<Connections>("connections");

export const useSavedConnections = () => useStore(useConnections().store, (saved) => saved.connections);

/** The connection that the link is on, or is trying to reach. */
export function useTargetConnection() {
  const targetId = useLink((link) => link.targetId);
  return useSavedConnections().find(({ id }) => id === targetId);
}

export const useConnectedId = () =>
  useLink(({ status, targetId }) => (status === "ready" || status === "switching" ? targetId : null));

export function useDiscovery() {
  const { lanHosts, search } = useConnections();
  const saved = useSavedConnections();
  const connectedId = useConnectedId();
  const found = useSweep(lanHosts, search());
  return { ...found, move: suggestMove(saved, found.hits, connectedId) };
}

export type Discovery = ReturnType<typeof useDiscovery>;

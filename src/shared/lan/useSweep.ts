import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useCore } from "../core";
import type { LanServices } from "./services";
import type { Search } from "./sweep";
import { createSweeper } from "./sweeper";

/** Sweeps on mounting, and again on a return to the app or a change of network. Both arguments are read once. */
export function useSweep<Hit>(lanHosts: LanServices["lanHosts"], search: Search<Hit>) {
  const { online } = useCore();
  const [{ store, start, stop }] = useState(() => createSweeper(lanHosts, search));

  useEffect(() => {
    void start();
    const unsubscribe = online.subscribe(() => void start());
    // Not `foreground`: iOS's local network prompt fails every probe without sending the app to the back.
    const returns = AppState.addEventListener("change", (state) => state === "active" && void start());
    return () => {
      unsubscribe();
      returns.remove();
      stop();
    };
  }, [online, start, stop]);

  return { ...useStore(store), again: start };
}

import { useEffect, useId, useState, type ReactNode } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { featureContext } from "../shared/featureContext";

const [LayersContext, useLayers] = featureContext<StoreApi<{ ids: string[] }>>("layers");

export function LayersProvider({ children }: { children: ReactNode }) {
  const [layers] = useState(() => createStore(() => ({ ids: [] as string[] })));
  return <LayersContext value={layers}>{children}</LayersContext>;
}

/** Whether the caller was mounted after every other caller that is still there. */
export function useIsTopLayer() {
  const layers = useLayers();
  const id = useId();
  useEffect(() => {
    layers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => layers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [layers, id]);
  return useStore(layers, ({ ids }) => ids.at(-1) === id);
}

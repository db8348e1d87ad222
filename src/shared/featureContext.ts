import { createContext, useContext, type Context } from "react";

export function featureContext<Feature>(name: string): [Context<Feature | null>, () => Feature] {
  const context = createContext<Feature | null>(null);
  function useFeature() {
    const feature = useContext(context);
    if (feature === null) throw new Error(`The ${name} feature is used outside its provider.`);
    return feature;
  }
  return [context, useFeature];
}

import { QueryClientProvider } from "@tanstack/react-query";
import { createElement, type Context, type ReactNode } from "react";
import { AccountContext } from "../../features/account";
import { ChatContext } from "../../features/chat";
import { CompanionContext } from "../../features/companion";
import { ConnectionsContext } from "../../features/connections";
import { HealthContext } from "../../features/health";
import { LightsContext } from "../../features/lights";
import { MixerContext } from "../../features/mixer";
import { ObsContext } from "../../features/obs";
import { OutputsContext } from "../../features/outputs";
import { PicturesContext } from "../../features/pictures";
import { PreferencesContext } from "../../features/preferences";
import { RankContext } from "../../features/rank";
import { ScenesContext } from "../../features/scenes";
import { SettingsContext } from "../../features/settings";
import { SourcesContext } from "../../features/sources";
import { CoreContext } from "../../shared/core";
import type { Features } from "../features";

function provide<Feature>(context: Context<Feature | null>, value: Feature) {
  return function wrap(children: ReactNode): ReactNode {
    return createElement(context, { value }, children);
  };
}

export function FeatureProviders({ features, children }: { features: Features; children: ReactNode }) {
  const wrappers = [
    provide(CoreContext, features.core),
    provide(PreferencesContext, features.preferences),
    provide(AccountContext, features.account),
    provide(SettingsContext, features.settings),
    provide(ChatContext, features.chat),
    provide(RankContext, features.rank),
    provide(CompanionContext, features.companion),
    provide(LightsContext, features.lights),
    provide(ObsContext, features.obs),
    provide(PicturesContext, features.pictures),
    provide(ScenesContext, features.scenes),
    provide(SourcesContext, features.sources),
    provide(OutputsContext, features.outputs),
    provide(HealthContext, features.health),
    provide(MixerContext, features.mixer),
    provide(ConnectionsContext, features.connections),
  ];
  return (
    <QueryClientProvider client={features.core.queries}>
      {wrappers.reduce((inner, wrap) => wrap(inner), children)}
    </QueryClientProvider>
  );
}

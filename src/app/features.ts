import { createAccount } from "../features/account";
import { createChat } from "../features/chat";
import { createCompanion } from "../features/companion";
import { createConnections } from "../features/connections";
import { startDeckUpkeep } from "../features/deck";
import { createHealth } from "../features/health";
import { createLights } from "../features/lights";
import { createMixer } from "../features/mixer";
import { createObsLink } from "../features/obs";
import { createOutputs } from "../features/outputs";
import { createPictures } from "../features/pictures";
import { createPreferences } from "../features/preferences";
import { startPush } from "../features/push";
import { createRank } from "../features/rank";
import { createScenes } from "../features/scenes";
import { createSettings } from "../features/settings";
import { createSources } from "../features/sources";
import { createCore } from "../shared/core";
import type { Services } from "./services";

/** Makes every feature from the services, each after those that it uses. */
export async function createFeatures(services: Services) {
  const { core, dispose } = createCore(services);
  const base = { ...services, ...core };

  const preferences = await createPreferences(core);
  const account = await createAccount(base);
  const settings = await createSettings({ ...base, account });
  const chat = createChat({ ...base, account, settings });
  const rank = await createRank({ ...base, account, settings });
  const companion = await createCompanion({ ...base, account, settings });
  const lights = await createLights({ ...base, companion });
  startPush({ ...base, account, settings });

  const obs = createObsLink(base);
  const pictures = createPictures({ ...core, obs });
  const scenes = await createScenes({ ...core, obs, pictures });
  const sources = await createSources({ ...core, obs, scenes, pictures });
  const outputs = createOutputs({ ...core, obs });
  const health = createHealth({ ...core, obs, outputs });
  const mixer = await createMixer({ ...core, obs });
  await startDeckUpkeep({ obs, scenes, settings, lights });
  // Last, because it goes back to the last OBS, and every feature must be listening by then.
  const connections = await createConnections({ ...base, obs, companion });

  return {
    core,
    dispose,
    preferences,
    account,
    settings,
    chat,
    rank,
    companion,
    lights,
    obs,
    pictures,
    scenes,
    sources,
    outputs,
    health,
    mixer,
    connections,
  };
}

export type Features = Awaited<ReturnType<typeof createFeatures>>;

import type { AccountServices } from "../features/account";
import type { ChatServices } from "../features/chat";
import type { CompanionServices } from "../features/companion";
import type { ConnectionServices } from "../features/connections";
import type { LightServices } from "../features/lights";
import type { ObsServices } from "../features/obs";
import type { PushServices } from "../features/push";
import type { RankServices } from "../features/rank";
import type { DeviceServices } from "../shared/device";

/** Everything that touches the outside. An entry point hands it in, and the demo brings its own. */
export type Services = DeviceServices &
  ObsServices &
  ConnectionServices &
  AccountServices &
  PushServices &
  ChatServices &
  CompanionServices &
  LightServices &
  RankServices;

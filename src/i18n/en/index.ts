import { account } from "./account";
import { chat } from "./chat";
import { common } from "./common";
import { companion } from "./companion";
import { connections } from "./connections";
import { deck } from "./deck";
import { demo } from "./demo";
import { health } from "./health";
import { lights } from "./lights";
import { mixer } from "./mixer";
import { outputs } from "./outputs";
import { preferences } from "./preferences";
import { rank } from "./rank";
import { scenes } from "./scenes";
import { settings } from "./settings";
import { sources } from "./sources";
import { welcome } from "./welcome";

export const en = {
  account,
  chat,
  common,
  companion,
  connections,
  deck,
  demo,
  health,
  lights,
  mixer,
  outputs,
  preferences,
  rank,
  scenes,
  settings,
  sources,
  welcome,
};

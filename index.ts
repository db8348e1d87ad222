import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./App";
import { deviceServices } from "./src/app/deviceServices";
import type { Services } from "./src/app/services";
import { accountServices } from "./src/features/account";
import { chatServices } from "./src/features/chat";
import { companionServices } from "./src/features/companion";
import { connectionServices } from "./src/features/connections";
import { lightServices } from "./src/features/lights";
import { dialObs } from "./src/features/obs";
import { rankServices } from "./src/features/rank";

const services: Services = {
  dialObs,
  ...deviceServices(),
  ...connectionServices(),
  ...accountServices(process.env.EXPO_PUBLIC_SERVER_URL),
  ...chatServices(),
  ...companionServices(),
  ...lightServices(),
  ...rankServices(),
};

registerRootComponent(() => createElement(App, { services }));

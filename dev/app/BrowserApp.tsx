import App from "../../App";
import { deviceServices } from "../../src/app/deviceServices";
import type { Services } from "../../src/app/services";
import { dialObs } from "../../src/features/obs";
import { rankServices } from "../../src/features/rank";
import { accountStandIns } from "./account";
import { chatStandIns } from "./chat";
import { companionStandIns } from "./companion";
import { connectionStandIns } from "./connections";
import { lightStandIns } from "./lights";

const device = deviceServices();
const secretKey = (key: string) => `dev-keychain.${key}`;

const services: Services = {
  dialObs,
  ...device,
  // A browser has no keychain.
  secrets: {
    get: (key) => device.storage.get(secretKey(key)),
    set: (key, value) => device.storage.set(secretKey(key), value),
    remove: (key) => device.storage.remove(secretKey(key)),
  },
  ...connectionStandIns(),
  ...accountStandIns(),
  ...chatStandIns(),
  ...companionStandIns(),
  ...lightStandIns(),
  ...rankServices(),
};

export default function BrowserApp() {
  return <App services={services} />;
}

import { simulatedBridges } from "../../src/features/demo/services/lights";
import { lightServices, type LightServices } from "../../src/features/lights";
import { devOption } from "./options";

/** A sample bridge. `?hue=PORT` hands in the real client instead, which looks for bridges on that port. */
export function lightStandIns(): LightServices {
  const port = devOption("hue");
  return port ? lightServices(Number(port)) : { lightBridges: simulatedBridges };
}

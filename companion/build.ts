import { join } from "node:path";
import { bundleCompanion, DIST } from "./bundle";

console.log(`Built ${await bundleCompanion(join(DIST, "companion"))}`);

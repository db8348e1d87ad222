import { fileURLToPath } from "node:url";
import { bundleServer } from "./bundle";

const inCheckout = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

await bundleServer({ websiteFolder: inCheckout("website/dist"), target: inCheckout("dist/server") });

import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";
import { palette } from "./plugins/palette.ts";
import { precompress } from "./plugins/precompress.ts";

export default defineConfig({ plugins: [react(), palette(), precompress()] });

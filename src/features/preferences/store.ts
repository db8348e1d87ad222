import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { LANGUAGES } from "../../i18n/translator";
import type { Core } from "../../shared/core";
import { featureContext } from "../../shared/featureContext";
import { openRecord } from "../../shared/storedRecord";

export const preferencesSchema = z.object({
  appearance: z.enum(["system", "light", "dark"]),
  language: z.enum(["system", ...LANGUAGES]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const createPreferences = (core: Core) =>
  openRecord<Preferences>(core, {
    key: "preferences",
    version: 1,
    schema: preferencesSchema,
    initial: { appearance: "system", language: "system" },
  });

export const [PreferencesContext, usePreferences] = featureContext<StoreApi<Preferences>>("preferences");

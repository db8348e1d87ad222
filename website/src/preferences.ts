import * as z from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";

export const THEMES = ["system", "light", "dark"] as const;
export const LANGUAGES = ["en", "de"] as const;

const schema = z.object({ theme: z.enum(THEMES), language: z.enum(LANGUAGES) });
export type Preferences = z.infer<typeof schema>;

const [browserLanguage = "en"] = navigator.languages.flatMap((tag) =>
  LANGUAGES.filter((language) => tag.startsWith(language)),
);

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", language: browserLanguage }), {
    name: "scenelamp.preferences",
    version: 1,
    merge: (stored, defaults) => schema.safeParse(stored).data ?? defaults,
  }),
);

export { PreferenceGroups } from "./PreferenceGroups";
export { createPreferences, PreferencesContext, type Preferences } from "./store";

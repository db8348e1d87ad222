export { FieldSheet } from "./FieldSheet";
export { SettingsContext, useReadOnly, useSettings, useSettingsValue } from "./hooks";
export { createSettings, SETTINGS_RECORD, type Settings } from "./settings";
export const ListsGroup = () => null;

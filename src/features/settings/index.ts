export { FieldSheet } from "./FieldSheet";
export { SettingsContext, useReadOnly, useSettings, useSettingsValue, useSyncState } from "./hooks";
export { LayoutSheet } from "./LayoutSheet";
export { LinkList } from "./LinkList";
export { ListsGroup } from "./ListsGroup";
export { QuickMessageList } from "./QuickMessageList";
export { createSettings, SETTINGS_RECORD, type Settings } from "./settings";
export { SoundList } from "./SoundList";
export { SyncGroup } from "./SyncGroup";

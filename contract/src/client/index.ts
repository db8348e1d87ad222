export { RequestError, createApi, failureOf, isSafeServer, type Api, type ApiRequest } from "./api";
export { createDial, type Dial } from "./dial";
export { changedFields, type RowValues, type SettingsEditor } from "./editor";
export { NO_SYNC_DATA, syncDataSchema, type SyncData } from "./queue";
export { routes, type SignInIntent } from "./routes";
export { createServerSocket, type ServerSocket } from "./socket";
export { createSync, type Sync } from "./sync";
export type { SyncState } from "./syncState";

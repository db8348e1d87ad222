// The sample ranks stand behind the real route, in dev/server/rank.ts, so the browser uses the real client.
export { rankServices as rankStandIns } from "../../src/features/rank";

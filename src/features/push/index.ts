export { startPush, type PushGateway, type PushServices } from "./push";

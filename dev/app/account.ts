import { accountServices, type AccountServices } from "../../src/features/account";
import type { PushGateway, PushServices } from "../../src/features/push";
import { devOption } from "./options";

const silentPush: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,
};

export const accountStandIns = (): AccountServices & PushServices => ({
  ...accountServices(devOption("server") ?? "http://localhost:8787"),
  push: silentPush,
});

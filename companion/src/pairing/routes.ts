import { pairingRequestSchema, type PairingGrant } from "@scenelamp/contract/companion";
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import type { PairingCode } from "./code";
import type { Devices } from "./devices";

export interface PairingParts {
  name: string;
  code: PairingCode;
  devices: Devices;
}

export const pairingRoutes: FastifyPluginCallbackZod<PairingParts> = (app, { name, code, devices }, done) => {
  app.get("/hello", () => ({ name }));

  app.post("/pair", { schema: { body: pairingRequestSchema } }, async ({ body }): Promise<PairingGrant> => {
    code.redeem(body.code);
    return { name, secret: await devices.add(body.deviceName) };
  });

  app.post("/unpair", async ({ headers }, reply) => {
    await devices.revoke(devices.authenticate(headers.authorization).id);
    return reply.code(204).send();
  });

  done();
};

import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import { COMPANION_PORT } from "@scenelamp/contract/companion";
import type { FastifyReply } from "fastify";
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Config } from "../config";
import type { PairingParts } from "../pairing/routes";
import { allowFolder, forgetFolder } from "../sounds/folders";
import { ASSETS } from "./assets";
import type { Html } from "./html";
import { textsFor, type Texts } from "./texts";
import { foldersView, pageView, pairingView, type RefusedFolder } from "./views";

const SEE_OTHER = 303;
const form = { schema: { body: z.object({ value: z.string() }) } };

/** What to type into the app when its search does not find this PC. */
function addressesOf({ address, port }: AddressInfo) {
  const outward = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map((entry) => entry.address);
  const hosts = address === "0.0.0.0" ? outward : [address];
  return hosts.map((host) => (port === COMPANION_PORT ? host : `${host}:${port}`));
}

const show = (reply: FastifyReply, view: (t: Texts) => Html) =>
  reply
    .type("text/html; charset=utf-8")
    .send(view(textsFor(reply.request.headers["accept-language"])).markup);

type PageParts = PairingParts & { config: Config; now: () => number };

export const pageRoutes: FastifyPluginCallbackZod<PageParts> = (app, parts, done) => {
  const { name, code, devices, config, now } = parts;

  function pairing(t: Texts) {
    const addresses = addressesOf(app.server.address() as AddressInfo);
    return pairingView(t, { code: code.current(), now: now(), addresses, devices: devices.list() });
  }

  function page(t: Texts, refused?: RefusedFolder) {
    const folders = config.get().soundFolders.map((path) => ({ path, exists: existsSync(path) }));
    return pageView(t, name, config.keptAside, pairing(t), foldersView(t, folders, refused));
  }

  app.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_request, text, parsed) => parsed(null, Object.fromEntries(new URLSearchParams(text))),
  );

  for (const { path, type, content } of ASSETS)
    app.get(path, (_request, reply) => reply.type(type).send(content));
  app.get("/", (_request, reply) => show(reply, page));
  app.get("/page/pairing", (_request, reply) => show(reply, pairing));

  app.post("/page/code", (_request, reply) => {
    code.renew();
    return reply.redirect("/", SEE_OTHER);
  });

  app.post("/page/devices/revoke", form, async ({ body }, reply) => {
    await devices.revoke(body.value);
    return reply.redirect("/", SEE_OTHER);
  });

  // The folder form posts to the page itself, which comes back with the typed text if that is refused.
  app.post("/", form, async ({ body }, reply) => {
    const problem = await allowFolder(config, body.value);
    if (!problem) return reply.redirect("/", SEE_OTHER);
    return show(reply.code(422), (t) => page(t, { typed: body.value, problem }));
  });

  app.post("/page/folders/remove", form, async ({ body }, reply) => {
    await forgetFolder(config, body.value);
    return reply.redirect("/", SEE_OTHER);
  });

  done();
};

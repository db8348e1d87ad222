import { randomBytes } from "node:crypto";
import { createServer } from "node:http";
import { createServer as createTlsServer } from "node:https";
import { text } from "node:stream/consumers";
import { listenOnLoopback } from "../loopback";
import { hueError, hueHome, setGroup, setLight } from "./home";

/**
 * A Hue bridge that speaks version 1 of the API. With `tls` it is HTTPS-only, and redirects plain HTTP.
 * Set `fault` to "hang", "drop" or `{status, text}`, or push such faults to `nextFaults` for one call each.
 */
export async function startFakeBridge({
  id = "ECB5FAFFFE0A1B2C",
  host = "127.0.0.1",
  home = hueHome(),
  tls,
} = {}) {
  const bridge = {
    id,
    host,
    home,
    keys: new Set(),
    requests: [],
    fault: null,
    nextFaults: [],
    isButtonPressed: false,
    commands: () => bridge.requests.filter(({ method }) => method === "PUT"),
    stateOf: (name) => Object.values(home.lights).find((light) => light.name === name).state,
  };

  function pair(body) {
    if (!body?.devicetype) return [hueError(5, "/", "invalid/missing parameters in body")];
    if (!bridge.isButtonPressed) return [hueError(101, "", "link button not pressed")];
    const username = randomBytes(20).toString("hex");
    bridge.keys.add(username);
    return [{ success: { username } }];
  }

  function answer({ method, path, body }) {
    if (method === "GET" && path === "/api/config")
      return {
        name: "Hue Bridge",
        bridgeid: bridge.id,
        modelid: tls ? "BSB003" : "BSB002",
        apiversion: "1.72.0",
      };
    if (method === "POST" && path === "/api") return pair(body);
    const [, , key, collection, number, part] = path.split("/");
    if (!bridge.keys.has(key)) return [hueError(1, `/${collection}`, "unauthorized user")];
    if (method === "GET") return home[collection];
    const set = { "lights/state": setLight, "groups/action": setGroup }[`${collection}/${part}`];
    if (set && home[collection][number]) return set(home, number, body);
    return [hueError(3, `/${collection}/${number}`, "resource not available")];
  }

  async function serve(request, response) {
    const sent = await text(request).catch(() => "");
    const secure = Boolean(request.socket.encrypted);
    const call = { method: request.method, path: request.url, body: sent && JSON.parse(sent), secure };
    bridge.requests.push(call);
    if (tls && !secure) return response.writeHead(301, { location: `https://${host}${request.url}` }).end();
    response.setHeader("access-control-allow-origin", "*");
    response.setHeader("access-control-allow-methods", "POST, GET, OPTIONS, PUT, DELETE, HEAD");
    if (request.method === "OPTIONS") return response.end();
    const fault = bridge.nextFaults.shift() ?? bridge.fault;
    if (fault === "hang") return;
    if (fault === "drop") return response.destroy();
    if (fault) return response.writeHead(fault.status).end(fault.text);
    response.setHeader("content-type", "application/json").end(JSON.stringify(answer(call)));
  }

  const plain = await listenOnLoopback(createServer(serve), host);
  const secured = tls && (await listenOnLoopback(createTlsServer(tls, serve), host));
  const stop = () => [plain, secured].forEach((listener) => listener?.stop());
  return Object.assign(bridge, { port: plain.port, tlsPort: secured?.port, stop });
}

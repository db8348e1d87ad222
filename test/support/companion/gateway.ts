import { createServer, request } from "node:http";
import { listenOnLoopback } from "../loopback";

const CORS = {
  "access-control-allow-origin": "*",
  "access-control-allow-headers": "authorization, content-type",
  "access-control-max-age": "600",
};

/** Makes the web build look like a phone to a test's companion, which refuses browsers. Set `isHung` to stall. */
export async function startCompanionGateway(pc) {
  const gateway = { isHung: false };
  const server = createServer((asked, answer) => {
    if (asked.method === "OPTIONS") return answer.writeHead(204, CORS).end();
    if (gateway.isHung) return;
    const { origin, ...headers } = asked.headers;
    const passed = request({ ...pc.address, method: asked.method, path: asked.url, headers }, (reply) =>
      reply.pipe(answer.writeHead(reply.statusCode, { ...reply.headers, ...CORS })),
    );
    asked.pipe(passed).on("error", () => answer.destroy());
  });
  return Object.assign(gateway, await listenOnLoopback(server));
}

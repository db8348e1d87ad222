import { createHash, randomBytes } from "node:crypto";
import { CloseCode, type BatchRequest, type BatchResult } from "../../../../src/features/obs";
import { categoryOf, subscribe } from "../../../../src/features/demo/studio/subscription";
import type { StudioEvent, World } from "../../../../src/features/demo/studio/world";
import type { Wire } from "./listener";
import type { Version } from "./versions";

const Op = {
  hello: 0,
  identify: 1,
  identified: 2,
  reidentify: 3,
  event: 5,
  request: 6,
  reply: 7,
  batch: 8,
  batchReply: 9,
};
const Fault = { undecodable: 4002, unknownOp: 4006, notIdentified: 4007 };
const ALL_BUT_HIGH_VOLUME = 0b111_1111_1111;

type Request = BatchRequest & { requestId?: string };

interface Message {
  op: number;
  d: Request & {
    authentication?: string;
    eventSubscriptions?: number;
    requests: Request[];
    executionType?: number;
    haltOnFailure?: boolean;
  };
}

export interface Host {
  world: World;
  version: Version;
  password: string;
  /** `batch` is the execution type of the batch that the request came in. */
  answer(request: BatchRequest, batch?: number): Promise<BatchResult>;
  passEvent(event: StudioEvent, send: () => void): void;
  onIdentify(isAccepted: boolean): void;
}

const digest = (text: string) => createHash("sha256").update(text).digest("base64");
const nonce = () => randomBytes(32).toString("base64");

function decode(text: string) {
  try {
    return JSON.parse(text) as Message | null;
  } catch {
    return null;
  }
}

/** Speaks obs-websocket 5 with one client. */
export function converse(wire: Wire, { world, version, password, answer, passEvent, onIdentify }: Host) {
  const authentication = { challenge: nonce(), salt: nonce() };
  let subscription: ReturnType<typeof subscribe> | undefined;
  const send = (op: number, d: object) => wire.send(JSON.stringify({ op, d }, version.omitUnknown));

  const deliver = (event: StudioEvent) =>
    passEvent(event, () =>
      send(Op.event, { eventType: event.type, eventIntent: categoryOf(event.type), eventData: event.data }),
    );

  function identify({ authentication: proof, eventSubscriptions = ALL_BUT_HIGH_VOLUME }: Message["d"]) {
    const isAccepted =
      !password || proof === digest(digest(password + authentication.salt) + authentication.challenge);
    onIdentify(isAccepted);
    if (!isAccepted) return wire.close(CloseCode.authenticationFailed, "Authentication failed.");
    subscription = subscribe(world, eventSubscriptions, deliver);
    send(Op.identified, { negotiatedRpcVersion: 1 });
  }

  async function reply({ requestId, requestType, requestData }: Request, batch?: number) {
    return { requestId, requestType, ...(await answer({ requestType, requestData }, batch)) };
  }

  async function runBatch({ requestId, requests, executionType = 0, haltOnFailure }: Message["d"]) {
    const results = [];
    for (const request of requests) {
      const result = await reply(request, executionType);
      results.push(result);
      if (haltOnFailure && !result.requestStatus.result) break;
    }
    send(Op.batchReply, { requestId, results });
  }

  wire.onClose(() => subscription?.end());
  wire.onMessage((text) => {
    const { op, d } = decode(text) ?? {};
    if (!d) return wire.close(Fault.undecodable, "Not a message.");
    if (!subscription)
      return op === Op.identify ? identify(d) : wire.close(Fault.notIdentified, "Identify first.");
    if (op === Op.request) return void reply(d).then((result) => send(Op.reply, result));
    if (op === Op.batch) return void runBatch(d);
    if (op !== Op.reidentify) return wire.close(Fault.unknownOp, "Unknown OpCode.");
    if (d.eventSubscriptions !== undefined) subscription.setMask(d.eventSubscriptions);
    send(Op.identified, { negotiatedRpcVersion: 1 });
  });

  send(Op.hello, {
    obsWebSocketVersion: version.numbers.obsWebSocketVersion,
    obsStudioVersion: version.numbers.obsVersion,
    rpcVersion: 1,
    ...(password && { authentication }),
  });
}

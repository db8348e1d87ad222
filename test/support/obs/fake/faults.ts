import { ObsRefusal, type ObsEventType, type ObsRequestType } from "../../../../src/features/obs";
import { Status, type Reply } from "../../../../src/features/demo/studio/requests";
import type { StudioEvent, World } from "../../../../src/features/demo/studio/world";

export type Fields = Record<string, unknown>;
type Delay = number | ((data: Fields, type: string) => number);
type Act = () => Promise<Reply>;

interface Scope {
  /** Only the requests or events whose data passes. */
  when?: (data: Fields, type: string) => boolean;
  /** Only the first so many. */
  times?: number;
}

function createRules<Effect>() {
  const rules = new Set<Scope & { type: string; times: number; effect: Effect }>();
  return {
    add(type: string, scope: Scope, effect: Effect) {
      const rule = { ...scope, type, times: scope.times ?? Infinity, effect };
      rules.add(rule);
      return () => void rules.delete(rule);
    },
    take: (type: string, data: Fields) =>
      [...rules]
        .filter(
          (rule) => [type, "*"].includes(rule.type) && (rule.when?.(data, type) ?? true) && rule.times-- > 0,
        )
        .map(({ effect }) => effect),
  };
}

const inMilliseconds = (delay: Delay, data: Fields, type: string) =>
  typeof delay === "number" ? delay : delay(data, type);

/** Every fault takes a type or "*", and returns the function that ends it. */
export function createFaults(world: World) {
  const requestRules = createRules<(act: Act, data: Fields, type: string) => Promise<Reply>>();
  const eventRules = createRules<Delay | "drop">();
  type Request = ObsRequestType | "*";
  type Event = ObsEventType | "*";

  const untilEnded =
    (effect: (act: Act, ended: Promise<void>) => Promise<Reply>) =>
    (type: Request, scope: Scope = {}) => {
      const held: (() => void)[] = [];
      const end = requestRules.add(type, scope, (act) => effect(act, new Promise((go) => held.push(go))));
      return () => {
        end();
        held.forEach((go) => go());
      };
    };

  const controls = {
    /** OBS gets round to the request late, so later ones overtake it. */
    delay: (type: Request, delay: Delay, scope: Scope = {}) =>
      requestRules.add(type, scope, (act, ...request) =>
        world.wait(inMilliseconds(delay, ...request)).then(act),
      ),
    /** OBS acts at once, and the reply is stale by the time it arrives. */
    delayReply: (type: Request, delay: Delay, scope: Scope = {}) =>
      requestRules.add(type, scope, (act, ...request) =>
        act().finally(() => world.wait(inMilliseconds(delay, ...request))),
      ),
    /** Like `delay` without a clock: the requests run when the fault is ended. */
    hold: untilEnded((act, ended) => ended.then(act)),
    holdReply: untilEnded((act, ended) => act().finally(() => ended)),
    refuse: (type: Request, { code = Status.failed, ...scope }: Scope & { code?: number } = {}) =>
      requestRules.add(type, scope, () => Promise.reject(new ObsRefusal(code))),
    /** Neither run nor answered. */
    ignore: (type: Request, scope: Scope = {}) => requestRules.add(type, scope, () => new Promise(() => {})),
    /** Answered with success, and not run. */
    pretend: (type: Request, scope: Scope = {}) => requestRules.add(type, scope, () => Promise.resolve()),
    /** Overwrites fields of the reply. */
    amend: (type: Request, fields: Fields | ((reply: Fields) => Fields), scope: Scope = {}) =>
      requestRules.add(type, scope, async (act) => {
        const reply = { ...((await act()) ?? {}) };
        return { ...reply, ...(typeof fields === "function" ? fields(reply) : fields) };
      }),
    /** Events with different delays overtake each other. */
    delayEvents: (type: Event, delay: Delay, scope: Scope = {}) => eventRules.add(type, scope, delay),
    dropEvents: (type: Event, scope: Scope = {}) => eventRules.add(type, scope, "drop"),
  };

  return {
    controls,
    passRequest: (type: string, data: Fields, act: Act) =>
      requestRules
        .take(type, data)
        .reduceRight<Act>((inner, effect) => () => effect(inner, data, type), act)(),
    passEvent({ type, data = {} }: StudioEvent, send: () => void) {
      const effect = eventRules.take(type, data).at(-1);
      if (effect === undefined) send();
      else if (effect !== "drop") world.after(inMilliseconds(effect, data, type), send);
    },
  };
}

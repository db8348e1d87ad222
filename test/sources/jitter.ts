import { openSession } from "../../src/features/demo/studio/session";
import { createStudio } from "../../src/features/demo/studio/studio";
import { createMemoryCore } from "../support/app/core";
import { connectRemote } from "../support/app/remote";
import { TEST_CANVAS, testCollections } from "../support/obs/collections";
import { createEditing } from "../support/obs/fake/editing";
import { VERSIONS } from "../support/obs/fake/versions";

/** These keep their place: without a UUID, a late removal cannot be told from that of a new namesake. */
const isRemovalByName = (type, event) =>
  /^(Input|Scene)Removed$/.test(type) && !(event.inputUuid ?? event.sceneUuid);

/** Every request, reply and event takes its own time, so they overtake each other. */
function jittery(session, nextDelay) {
  const wait = async () => {
    const delay = nextDelay();
    if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
  };
  const slowly =
    (send) =>
    (...request) =>
      wait().then(() => send(...request).finally(wait));
  return {
    ...session,
    call: slowly(session.call),
    callBatch: slowly(session.callBatch),
    on: (type, listener) =>
      session.on(type, (event) =>
        isRemovalByName(type, event) ? listener(event) : wait().then(() => listener(event)),
      ),
  };
}

/** As that version of OBS words its replies and events. */
function spokenAs({ omitUnknown }, session) {
  const reword = (data) => data && JSON.parse(JSON.stringify(data, omitUnknown));
  return {
    ...session,
    call: (...request) => session.call(...request).then(reword),
    callBatch: (requests) => session.callBatch(requests).then(reword),
    on: (type, listener) => session.on(type, (event) => listener(reword(event))),
  };
}

/** A studio in memory, and a remote whose every message then takes the next of these delays. */
export async function startJitteryShow(version, delays) {
  const studio = createStudio({ collections: testCollections({}), canvas: TEST_CANVAS, fps: 30, kbps: 0 });
  // No picture is needed, only the drawing that makes OBS let go of removed sources.
  delete studio.handlers.GetSourceScreenshot;
  Object.assign(studio.handlers, createEditing(studio).handlers);
  const dial = () => spokenAs(VERSIONS[version], openSession(studio));
  let turn = null;
  const nextDelay = () => (turn === null ? 0 : delays[turn++ % delays.length]);
  const remote = await connectRemote(createMemoryCore(), {}, async () => jittery(dial(), nextDelay));
  turn = 0;
  return {
    remote,
    world: studio.world,
    call: (requestType, requestData) => studio.answer({ requestType, requestData }).catch(() => {}),
    connectAnother: () => connectRemote(createMemoryCore(), {}, async () => dial()),
  };
}

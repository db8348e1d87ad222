import { expect, onTestFinished } from "vitest";
import { dialObs } from "../../../src/features/obs";
import { waitFor } from "../../support/waiting";

const SHORTEST_FADE_MS = 50;
const WATCHED =
  `ExitStarted CurrentSceneCollectionChanging CurrentSceneCollectionChanged StudioModeStateChanged
  SceneCreated SceneRemoved SceneNameChanged SceneListChanged CurrentProgramSceneChanged CurrentPreviewSceneChanged
  SceneTransitionStarted SceneTransitionEnded CurrentSceneTransitionChanged CurrentSceneTransitionDurationChanged
  SceneItemCreated SceneItemRemoved SceneItemListReindexed SceneItemEnableStateChanged SourceFilterEnableStateChanged
  InputCreated InputRemoved InputNameChanged InputMuteStateChanged InputVolumeChanged InputVolumeMeters
  StreamStateChanged RecordStateChanged ReplayBufferStateChanged ReplayBufferSaved`.split(/\s+/);

/** The app's own socket client, with a record of what it hears. It closes with the test. */
export async function connect(obs) {
  const session = await dialObs(obs);
  onTestFinished(session.close);
  const events = [];
  for (const type of WATCHED) session.on(type, (data) => events.push({ type, data: data ?? {} }));
  const heard = (wanted) => events.filter(({ type }) => type === wanted).map(({ data }) => data);
  const framesDrawn = async () => (await session.call("GetStats")).renderTotalFrames;

  return {
    ...session,
    heard,
    closed: new Promise(session.onClose),
    forget: () => events.splice(0),
    hears: (type, fields = {}) =>
      waitFor(() => expect(heard(type)).toContainEqual(expect.objectContaining(fields))),
    refusal: (type, data) =>
      session.call(type, data).then(
        () => null,
        ({ code }) => code,
      ),
    batch: (...requests) =>
      session.callBatch(requests.map(([requestType, requestData]) => ({ requestType, requestData }))),
    /** Gives OBS three of its own frames to do whatever it is going to do. */
    async settle() {
      const before = await framesDrawn();
      await waitFor(async () => expect(await framesDrawn()).toBeGreaterThan(before + 2));
    },
  };
}

async function chooseFade(client, transitionDuration) {
  await client.call("SetCurrentSceneTransition", { transitionName: "Fade" });
  await client.call("SetCurrentSceneTransitionDuration", { transitionDuration });
  await waitFor(async () =>
    expect(await client.call("GetCurrentSceneTransition")).toMatchObject({ transitionDuration }),
  );
}

/** Connects with a scene on program, a fade chosen and nothing under way. A preview means studio mode. */
export async function connectAt(obs, { program, preview, fadeMs = SHORTEST_FADE_MS }) {
  const client = await connect(obs);
  // Studio mode ends an earlier test's fade, and only a whole new one resets its clock.
  for (const studioModeEnabled of [true, false])
    await client.call("SetStudioModeEnabled", { studioModeEnabled });
  await chooseFade(client, SHORTEST_FADE_MS);
  const { currentProgramSceneName } = await client.call("GetCurrentProgramScene");
  for (const sceneName of currentProgramSceneName === program ? ["Alerts", program] : [program]) {
    client.forget();
    await client.call("SetCurrentProgramScene", { sceneName });
    await client.hears("SceneTransitionEnded");
  }
  await chooseFade(client, fadeMs);
  if (preview) {
    await client.call("SetStudioModeEnabled", { studioModeEnabled: true });
    await client.call("SetCurrentPreviewScene", { sceneName: preview });
    await client.hears("CurrentPreviewSceneChanged", { sceneName: preview });
  }
  await client.settle();
  client.forget();
  return client;
}

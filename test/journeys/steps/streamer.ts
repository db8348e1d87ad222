import { connectThroughForm } from "./connect";
import { signInThroughForm } from "./signIn";

/** From a blank page to the main screen, connected to `obs` and signed in as a new streamer of `stage`. */
export async function openAsStreamer(page, stage, obs, settings = {}) {
  const streamer = await stage.addStreamer(settings);
  await signInThroughForm(page, stage.server, streamer.email);
  await connectThroughForm(page, obs);
  return streamer;
}

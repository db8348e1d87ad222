import { connectThroughForm } from "../support/connect";
import { test } from "../support/journey";

/** A test whose page is in the control room of an OBS of its own. */
export const testConnectedTo = (startObs) =>
  test.extend({
    obs: async ({ page }, use) => {
      const obs = await startObs();
      try {
        await connectThroughForm(page, obs);
        await use(obs);
      } finally {
        await page.close();
        await obs.stop();
      }
    },
  });

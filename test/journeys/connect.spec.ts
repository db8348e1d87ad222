import { connectThroughForm } from "../support/connect";
import { expect, test } from "../support/journey";
import { startFakeObs } from "../support/obs";

test("connects through the form", async ({ page }) => {
  const obs = await startFakeObs({ password: "secret" });
  await connectThroughForm(page, obs);
  await expect(page.getByTestId("connection-title")).toContainText(/OBS \d+\.\d · \d+ ms/);
  await obs.stop();
});

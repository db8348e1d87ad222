export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger on the middle of `locator`. Playwright itself can only tap. */
export async function touchDown(locator) {
  await locator.scrollIntoViewIfNeeded();
  const start = await middleOf(locator);
  const page = locator.page();
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", [start]);
  return {
    async slide(dx, dy, steps = 10) {
      for (let step = 1; step <= steps; step++) {
        await send("touchMove", [{ x: start.x + (dx * step) / steps, y: start.y + (dy * step) / steps }]);
      }
    },
    async lift() {
      await send("touchEnd", []);
      await devtools.detach();
    },
  };
}

export async function hold(locator, milliseconds) {
  const finger = await touchDown(locator);
  await locator.page().waitForTimeout(milliseconds);
  await finger.lift();
}

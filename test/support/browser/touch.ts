export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function aimAt(locator) {
  await locator.scrollIntoViewIfNeeded();
  const page = locator.page();
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints, timestamp = undefined) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
  return { start: await middleOf(locator), devtools, send };
}

/** A finger on the middle of `locator`. Playwright itself can only tap. */
export async function touchDown(locator) {
  const { start, devtools, send } = await aimAt(locator);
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

/** Sent in one go, so a slow machine makes no long press of it, and dated so that it ends without a fling. */
export async function swipe(locator, dx, dy) {
  const { start, devtools, send } = await aimAt(locator);
  const began = Date.now() / 1000 - 0.3;
  await Promise.all([
    send("touchStart", [start], began),
    ...[0.5, 1].map((share) =>
      send("touchMove", [{ x: start.x + dx * share, y: start.y + dy * share }], began + share / 10),
    ),
  ]);
  await send("touchEnd", []);
  await devtools.detach();
}

const SLIDE_STEPS = 16;

export async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Puts a finger on each `{ x, y }`. `slide` takes a `{ byX, byY }` for each of
 * them, and moves them together.
 */
export async function touch(page, ...points) {
  const input = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  const fingers = points.map((point, id) => ({ ...point, id }));

  async function slide(...moves) {
    for (let step = 1; step <= SLIDE_STEPS; step++) {
      const moved = moves.map(({ byX = 0, byY = 0 }, id) => ({
        id,
        x: fingers[id].x + (byX * step) / SLIDE_STEPS,
        y: fingers[id].y + (byY * step) / SLIDE_STEPS,
      }));
      await send('touchMove', moved);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
  }

  await send('touchStart', fingers);
  return { slide, lift: () => send('touchEnd', []) };
}

export async function swipe(page, point, move) {
  const finger = await touch(page, point);
  await finger.slide(move);
  await finger.lift();
}

export async function pinchOpen(page, { x, y }) {
  const fingers = await touch(page, { x: x - 20, y }, { x: x + 20, y });
  await fingers.slide({ byX: -140 }, { byX: 140 });
  await fingers.lift();
}

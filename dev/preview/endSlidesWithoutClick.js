const SLIDE_FROM_PX = 16;

/** A finger that has slid taps nothing, but a mouse clicks the row that it swiped. */
export function endSlidesWithoutClick() {
  let startX = 0;

  function noteStart(event) {
    startX = event.clientX;
  }

  function dropIfSlid(event) {
    const isFromMouse = event.pointerType === 'mouse';
    if (isFromMouse && Math.abs(event.clientX - startX) > SLIDE_FROM_PX) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', noteStart, { capture: true });
  window.addEventListener('click', dropIfSlid, { capture: true });
}

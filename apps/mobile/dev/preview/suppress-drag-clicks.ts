const TAP_SLOP = 10;

/** A phone delivers no tap at the end of a swipe, but a browser delivers a click at the end of a mouse drag. */
export function suppressDragClicks(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click that no pointer caused.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > TAP_SLOP) event.stopPropagation();
    },
    { capture: true },
  );
}

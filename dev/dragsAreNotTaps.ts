const DRAG_PIXELS = 15;

// On a phone a swipe cancels the press under it. A browser would still send the click.
let downAt = 0;
addEventListener('pointerdown', event => (downAt = event.clientX), true);
addEventListener(
  'click',
  event => {
    if (event.detail > 0 && Math.abs(event.clientX - downAt) > DRAG_PIXELS) {
      event.stopPropagation();
    }
  },
  true,
);

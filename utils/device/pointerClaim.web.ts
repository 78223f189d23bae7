let claimed = false;

function blockWhileClaimed(event: Event) {
  if (!claimed) return;
  if (event.cancelable) event.preventDefault();
  if (event.type === 'click') event.stopPropagation();
}

function release() {
  claimed = false;
}

// Chromium lets a listener stop a scroll only if it was there at touchstart.
const options = { capture: true, passive: false };
window.addEventListener('touchmove', blockWhileClaimed, options);
window.addEventListener('touchend', blockWhileClaimed, options);
window.addEventListener('click', blockWhileClaimed, options);
window.addEventListener('pointerdown', release, options);
window.addEventListener('keydown', release, options);
// The click, if there is one, comes in the same task as the release.
window.addEventListener('mouseup', () => setTimeout(release), options);
window.addEventListener('touchend', release, options);

/** Keeps the browser from turning the rest of a drag into a scroll or a click. */
export function claimPointer(): void {
  claimed = true;
}

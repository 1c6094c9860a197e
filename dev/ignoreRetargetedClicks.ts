/**
 * A browser follows a tap with a click on whatever then lies under the finger, such as the
 * backdrop of the sheet that the tap opened. A phone sends no such event, so the preview drops it.
 */
export function ignoreRetargetedClicks(): void {
  let pressedPath: EventTarget[] = [];
  window.addEventListener('pointerdown', (event) => (pressedPath = event.composedPath()), true);
  for (const type of ['mousedown', 'click'] as const) {
    window.addEventListener(
      type,
      (event) => {
        const isFromPointer = event.detail > 0;
        if (isFromPointer && event.target && !pressedPath.includes(event.target)) {
          event.stopPropagation();
          event.preventDefault();
        }
      },
      true,
    );
  }
}

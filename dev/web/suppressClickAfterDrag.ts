/** Matches the distance at which the app's pan gestures activate. */
const DRAG_DISTANCE = 8;

/** On a phone a drag cancels the press under the finger. A mouse would still click on release. */
export function suppressClickAfterDrag() {
  let pressPoint = { x: 0, y: 0 };
  let hasDragged = false;

  function handlePointerDown({ x, y }: PointerEvent) {
    pressPoint = { x, y };
    hasDragged = false;
  }

  function handlePointerMove({ x, y }: PointerEvent) {
    hasDragged ||= Math.hypot(x - pressPoint.x, y - pressPoint.y) > DRAG_DISTANCE;
  }

  function handleClick(event: MouseEvent) {
    const isFromKeyboard = event.detail === 0;
    if (hasDragged && !isFromKeyboard) event.stopPropagation();
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('pointermove', handlePointerMove, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}

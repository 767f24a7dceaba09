import { DOUBLE_TAP_ZOOM, MAX_ZOOM } from "../zoom-limits";

export type Point = { x: number; y: number };

/** `zoom` is relative to the fit-to-width scale; `origin` is in client coordinates. */
type ZoomListener = (zoom: number, origin: Point) => void;

const WHEEL_PIXELS_PER_DOUBLING = 100;

function measurePinch({ touches }: TouchEvent): { distance: number; origin: Point } | null {
  const [first, second] = [touches[0], touches[1]];
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    origin: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Handles pinch, double tap and trackpad pinch. The WebView's own zoom is disabled. */
export function addZoomListener(
  element: HTMLElement,
  listener: ZoomListener,
  signal: AbortSignal,
): void {
  const options = { signal, passive: false };
  let zoom = 1;
  let previousDistance: number | null = null;

  function setZoom(nextZoom: number, origin: Point): void {
    zoom = Math.min(MAX_ZOOM, Math.max(1, nextZoom));
    listener(zoom, origin);
  }

  function handleTouchStart(event: TouchEvent): void {
    previousDistance = measurePinch(event)?.distance ?? null;
  }

  function handleTouchMove(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (!pinch || !previousDistance) return;
    if (event.cancelable) event.preventDefault();
    setZoom((zoom * pinch.distance) / previousDistance, pinch.origin);
    previousDistance = pinch.distance;
  }

  function handleWheel(event: WheelEvent): void {
    // Browsers report a trackpad pinch as a wheel event with ctrlKey.
    if (!event.ctrlKey) return;
    event.preventDefault();
    const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING);
    setZoom(zoom * factor, { x: event.clientX, y: event.clientY });
  }

  function handleDoubleTap(event: MouseEvent): void {
    setZoom(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, { x: event.clientX, y: event.clientY });
  }

  element.style.touchAction = "pan-x pan-y";
  element.addEventListener("touchstart", handleTouchStart, options);
  element.addEventListener("touchmove", handleTouchMove, options);
  element.addEventListener("wheel", handleWheel, options);
  element.addEventListener("dblclick", handleDoubleTap, options);
}

/** Runs `resizeContent` and scrolls so that the content under `origin` stays there. */
export function resizeAroundPoint(
  scroller: Element,
  content: Element,
  origin: Point,
  resizeContent: () => void,
): void {
  const before = content.getBoundingClientRect();
  resizeContent();
  const after = content.getBoundingClientRect();
  if (before.width === 0) return;
  const factor = after.width / before.width;
  scroller.scrollLeft += after.left + (origin.x - before.left) * factor - origin.x;
  scroller.scrollTop += after.top + (origin.y - before.top) * factor - origin.y;
}

import type { SwipeKind } from '@daylit/domain/model/matching';

/** A drag of this many points commits a swipe, and shows its stamp in full. */
const COMMIT_DISTANCE = 110;
/** A fast movement shorter than this is not a fling. */
const MIN_FLING_DISTANCE = 30;
const MOMENTUM_SECONDS = 0.15;

interface Release {
  translationX: number;
  translationY: number;
  /** Points per second. */
  velocityX: number;
  velocityY: number;
}

/** The swipe that an offset points to; null for a downward one. */
function getDirection(x: number, y: number): SwipeKind | null {
  'worklet';
  // A super like is scarce, so it needs a clearly vertical movement.
  if (Math.abs(y) > 2 * Math.abs(x)) return y < 0 ? 'super' : null;
  return x > 0 ? 'like' : 'pass';
}

/** From 0 to 1: how close an offset is to committing a swipe of `kind`. */
export function getSwipeProgress(kind: SwipeKind, x: number, y: number): number {
  'worklet';
  if (getDirection(x, y) !== kind) return 0;
  return Math.min(1, Math.abs(kind === 'super' ? y : x) / COMMIT_DISTANCE);
}

/** The swipe that a release commits; null when the card springs back. */
export function getReleasedSwipeKind(release: Release): SwipeKind | null {
  'worklet';
  const { translationX, translationY, velocityX, velocityY } = release;
  const kind = getDirection(translationX, translationY);
  if (kind === null || Math.hypot(translationX, translationY) < MIN_FLING_DISTANCE) return null;
  const projectedX = translationX + velocityX * MOMENTUM_SECONDS;
  const projectedY = translationY + velocityY * MOMENTUM_SECONDS;
  return getSwipeProgress(kind, projectedX, projectedY) === 1 ? kind : null;
}

/** An offset at which a tilted card is entirely outside the window. */
export function getExitOffset(kind: SwipeKind, windowWidth: number, windowHeight: number) {
  'worklet';
  if (kind === 'super') return { x: 0, y: -windowHeight };
  return { x: (kind === 'like' ? 1.6 : -1.6) * windowWidth, y: 0 };
}

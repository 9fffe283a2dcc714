export const ZOOM_STEPS = [1, 1.25, 1.5, 2, 3, 4];

/** Keeps a zoom from 100% to 400%, in steps of 5% so that a pinch reflows the page less often. */
export function clampZoom(zoom: number): number {
  return Math.min(4, Math.max(1, Math.round(zoom * 20) / 20));
}

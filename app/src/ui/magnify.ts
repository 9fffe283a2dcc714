/** The content is scaled from its top left corner, then moved by `x` and `y`. */
export interface Lens {
  scale: number;
  x: number;
  y: number;
}

export const UNMAGNIFIED: Lens = { scale: 1, x: 0, y: 0 };
const MOST = 4;

interface Size {
  width: number;
  height: number;
}

/** Scales about the point between the fingers. */
export function pinched(lens: Lens, by: number, focus: { x: number; y: number }, frame: Size): Lens {
  const scale = clamp(lens.scale * by, 1, MOST);
  const growth = scale / lens.scale - 1;
  return dragged({ ...lens, scale }, (lens.x - focus.x) * growth, (lens.y - focus.y) * growth, frame);
}

/** Moves no further than keeps the frame filled. */
export function dragged({ scale, x, y }: Lens, right: number, down: number, { width, height }: Size): Lens {
  return { scale, x: clamp(x + right, width * (1 - scale), 0), y: clamp(y + down, height * (1 - scale), 0) };
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

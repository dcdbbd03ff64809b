export interface Size {
  width: number;
  height: number;
}

/** From the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** Where the picture's middle is, and its size, where 1 shows it whole. */
export interface Zoom extends Point {
  scale: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

const fitOf = (picture: Size, frame: Size): number =>
  Math.min(frame.width / picture.width, frame.height / picture.height);

/** Far enough to give each of the picture's pixels a point, however long the receipt is. */
export const maxScale = (picture: Size, frame: Size): number =>
  Math.max(4, 1 / fitOf(picture, frame));

export interface Movement {
  from: Point;
  to: Point;
  factor: number;
}

/** What was under `from` ends under `to`, as far as the picture's edges allow. */
export function moveZoom(zoom: Zoom, move: Movement, picture: Size, frame: Size): Zoom {
  const scale = clamp(zoom.scale * move.factor, 1, maxScale(picture, frame));
  const along = (axis: keyof Point, side: keyof Size): number => {
    const slack = Math.max(0, (picture[side] * fitOf(picture, frame) * scale - frame[side]) / 2);
    const wanted = move.to[axis] + ((zoom[axis] - move.from[axis]) * scale) / zoom.scale;
    return clamp(wanted, -slack, slack);
  };
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}

/** One finger drags, and two also pinch. Null when a finger has just landed or lifted. */
export function movementBetween(before: Point[], after: Point[]): Movement | null {
  const [[a, b = a], [c, d = c]] = [before, after];
  if (!a || !b || !c || !d || before.length !== after.length) return null;
  const spread = Math.hypot(a.x - b.x, a.y - b.y);
  return {
    from: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    to: { x: (c.x + d.x) / 2, y: (c.y + d.y) / 2 },
    factor: spread > 0 ? Math.hypot(c.x - d.x, c.y - d.y) / spread : 1,
  };
}

const MAX_ZOOM = 6;
const UNKNOWN_SIZE = { width: 1, height: 1 };

/** `x` and `y` are how far the image's centre is from the frame's. */
export const UNZOOMED = { scale: 1, x: 0, y: 0, frame: UNKNOWN_SIZE, image: UNKNOWN_SIZE };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/**
 * The view after zooming by `factor` around the point `at` of the frame, dragging by `shift`, or learning the size
 * of the `frame` or `image`. The image never leaves a gap at an edge that it could cover.
 */
export function zoomed(view, { factor = 1, at, shift, frame = view.frame, image = view.image }) {
  const scale = clamp(view.scale * factor, 1, MAX_ZOOM);
  const fitted = Math.min(frame.width / image.width, frame.height / image.height);
  const along = (axis, side) => {
    const fixed = at ? at[axis] - frame[side] / 2 : 0;
    const slack = Math.max(0, (image[side] * fitted * scale - frame[side]) / 2);
    return clamp(fixed + ((view[axis] - fixed) * scale) / view.scale + (shift?.[axis] ?? 0), -slack, slack);
  };
  return { scale, x: along('x', 'width'), y: along('y', 'height'), frame, image };
}

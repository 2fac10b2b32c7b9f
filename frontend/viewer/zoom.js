/** Against the width of the first page. A later one may be twice as wide. */
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 6;
const REDRAW_DELAY = 200;

const spanOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
const middleOf = ([a, b]) => [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2];

/** Zooms by pinch, trackpad or `by(factor)`. The browser's own zoom would only stretch what is already drawn. */
export function makeZoomable(viewer, container) {
  let fitted;
  let pinch;

  function fit() {
    viewer.currentScaleValue = 'page-width';
    fitted = viewer.currentScale;
  }

  function zoomTo(scale, origin) {
    const scaleFactor = Math.min(Math.max(scale, fitted * MIN_ZOOM), fitted * MAX_ZOOM) / viewer.currentScale;
    if (scaleFactor) viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY });
  }

  const on = (type, listener) => container.addEventListener(type, listener, { passive: false });
  on('touchstart', ({ touches }) => {
    pinch = touches.length === 2 && { span: spanOf(touches), scale: viewer.currentScale };
  });
  on('touchmove', (event) => {
    if (!pinch || event.touches.length !== 2) return;
    event.preventDefault();
    zoomTo((pinch.scale * spanOf(event.touches)) / pinch.span, middleOf(event.touches));
  });
  on('wheel', (event) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomTo(viewer.currentScale * Math.exp(-event.deltaY / 200), [event.clientX, event.clientY]);
  });

  // A change of height alone, as when the offline banner appears, must not undo the reader's zoom.
  let width = innerWidth;
  window.addEventListener('resize', () => {
    if (fitted && innerWidth !== width) fit();
    width = innerWidth;
  });

  return {
    fit,
    by: (factor) => zoomTo(viewer.currentScale * factor, [innerWidth / 2, innerHeight / 2]),
  };
}

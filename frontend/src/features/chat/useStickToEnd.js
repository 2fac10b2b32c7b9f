import { useCallback, useRef, useState } from 'react';

const NEAR = 80;

/**
 * Keeps a list at its end as messages arrive, cards load and the keyboard opens, until the reader scrolls up.
 * FlashList's own following lets go whenever a row grows by more than its threshold.
 */
export function useStickToEnd(list, startsAtEnd) {
  const [away, setAway] = useState(!startsAtEnd);
  const stuck = useRef(startsAtEnd);
  const last = useRef({});

  const follow = useCallback(() => {
    if (stuck.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  const toEnd = useCallback(() => {
    stuck.current = true;
    setAway(false);
    follow();
  }, [follow]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const now = { offset: contentOffset.y, range: contentSize.height - layoutMeasurement.height };
    const scrolledUp =
      now.offset < last.current.offset && now.range - now.offset > last.current.range - last.current.offset;
    last.current = now;
    if (now.range - now.offset < NEAR) stuck.current = true;
    else if (scrolledUp) stuck.current = false;
    setAway(!stuck.current);
  }

  return { away, toEnd, listProps: { onScroll, onContentSizeChange: follow, onLayout: follow } };
}

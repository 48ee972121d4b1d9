import { useRef, useState } from 'react';

const TAP_SLOP_PX = 6;

function fingerGap({ touches }) {
  if (touches.length < 2) return null;
  const [first, second] = touches;
  return Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
}

/** Tells a tap from a drag or pinch. `drag` is { dx, dy, zoom } while one lasts, and then null. */
export function useDrag({ draggable = true, onTap, onDrop }) {
  const touch = useRef(null);
  const [drag, setDrag] = useState(null);

  function begin({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    touch.current = { pageX, pageY, at: [locationX, locationY], gap: null, moved: null };
  }

  function move({ nativeEvent }) {
    const start = touch.current;
    const gap = fingerGap(nativeEvent);
    const dx = nativeEvent.pageX - start.pageX;
    const dy = nativeEvent.pageY - start.pageY;
    if (gap) {
      start.gap ??= gap;
      start.moved = { dx: 0, dy: 0, ...start.moved, zoom: gap / start.gap };
    } else if (!start.gap && (start.moved || Math.hypot(dx, dy) > TAP_SLOP_PX)) {
      start.moved = { dx, dy, zoom: 1 };
    }
    if (draggable) setDrag(start.moved);
  }

  function end() {
    const { moved, at } = touch.current;
    setDrag(null);
    if (!moved) onTap(at);
    else if (draggable) onDrop(moved);
  }

  const responder = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !draggable,
    onResponderGrant: begin,
    onResponderMove: move,
    onResponderRelease: end,
    onResponderTerminate: () => setDrag(null),
  };
  return { drag, responder };
}

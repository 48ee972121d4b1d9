import { insertOnNearestEdge } from '@leafwall/core/geo/nearestEdge.js';
import { useState } from 'react';

/**
 * The corners being drawn, with undo. A new boundary takes corners in the order tapped. One that
 * the user is `reshaping` takes each into its nearest side.
 */
export function useCornerEditing(start, onChange) {
  const [history, setHistory] = useState([start]);
  const [selected, setSelected] = useState(null);
  const { corners, reshaping } = history.at(-1);

  function goTo(newHistory) {
    setHistory(newHistory);
    setSelected(null);
    onChange(newHistory.at(-1).corners);
  }
  const change = (newCorners) => goTo([...history, { corners: newCorners, reshaping }]);

  return {
    corners,
    selected,
    toggle: (index) => setSelected(index === selected ? null : index),
    add: (corner) =>
      change(
        reshaping && corners.length >= 3
          ? insertOnNearestEdge(corners, corner)
          : [...corners, corner],
      ),
    move: (moved, to) => change(corners.map((corner, index) => (index === moved ? to : corner))),
    removeSelected: () => change(corners.filter((_, index) => index !== selected)),
    startOver: () => goTo([...history, { corners: [], reshaping: false }]),
    undo: history.length > 1 ? () => goTo(history.slice(0, -1)) : null,
  };
}

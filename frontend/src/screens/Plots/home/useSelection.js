import { useFocusEffect } from '@react-navigation/native';
import { difference, union } from 'd3-array';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The `ids` that are ticked in a list, or null while the user is not selecting. */
export function useSelection() {
  const [ids, setIds] = useState(null);
  const selecting = ids !== null;

  const toggle = useCallback(
    (id) =>
      setIds((before) => (before?.has(id) ? difference(before, [id]) : union(before ?? [], [id]))),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => listener.remove();
    }, [selecting]),
  );

  return {
    ids,
    toggle,
    add: (more) => setIds(union(ids, more)),
    remove: (fewer) => setIds(difference(ids, fewer)),
    startEmpty: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}

import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { layout } from '../theme';

/**
 * The row of a list whose detail shows beside it. Where there is no room for that, or the row is
 * already chosen, `press(row)` calls `open(row)`.
 */
export default function useSelection(rows, open, isOffered = true) {
  const hasRoom = useWindowDimensions().width >= layout.detailBreakpoint && isOffered;
  const [chosenId, setChosenId] = useState(null);
  const chosen = hasRoom ? rows.find(({ id }) => id === chosenId) : undefined;
  return {
    hasRoom,
    chosen,
    press: (row) => (hasRoom && row.id !== chosen?.id ? setChosenId(row.id) : open(row)),
    clear: () => setChosenId(null),
  };
}

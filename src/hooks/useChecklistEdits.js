import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useUser } from '../stores/session';
import keptRecord from '../utils/keptRecord';

/**
 * A lead officer's unpublished edits, kept on this device for them alone. `edits` is undefined
 * while they are read, and null when there are none. `change` takes a function of the edits.
 */
export default function useChecklistEdits() {
  const { id } = useUser();
  const [kept] = useState(() => keptRecord(`checklistEdits:${id}`, AsyncStorage));
  const [edits, setEdits] = useState(undefined);
  const [unsaved, setUnsaved] = useState(false);
  const latest = useRef(null);

  useEffect(() => {
    kept.read().then((stored) => {
      latest.current = stored;
      setEdits(stored);
    });
  }, [kept]);

  const change = useCallback(
    async (update) => {
      latest.current = update(latest.current);
      setEdits(latest.current);
      setUnsaved(!(await kept.write(latest.current)));
    },
    [kept],
  );

  return { edits, unsaved, change };
}

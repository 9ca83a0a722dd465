import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import createChecklistEdits from '../../stores/createChecklistEdits';
import { useUser } from '../../stores/session';
import keptRecord from '../../platform/keptRecord';
import onStorageChange from '../../platform/onStorageChange';

/**
 * A lead officer's unpublished edits, kept on this device for them alone. `edits` is undefined
 * while they are read, and null when there are none. `change` takes a pure function of the edits.
 */
export default function useChecklistEdits() {
  const { id } = useUser();
  const [{ store, load, change }] = useState(() =>
    createChecklistEdits(keptRecord(`checklistEdits:${id}`, AsyncStorage)),
  );

  useEffect(() => {
    load();
    return onStorageChange(load);
  }, [load]);

  return { ...useStore(store), change };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { closeDialogs, dialogUnderBack } from '../stores/dialogs';

/** A browser's Back closes the dialog and not the screen, as Android's does. None outlives it. */
export default function useDialogsInStep(navigation) {
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const dialog = dialogUnderBack();
        if (!dialog) return;
        event.preventDefault();
        dialog.close();
      }),
    [navigation],
  );
  useFocusEffect(useCallback(() => closeDialogs, []));
}

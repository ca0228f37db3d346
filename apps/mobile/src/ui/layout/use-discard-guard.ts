import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useCloseScreen } from './use-close-screen';
import { useOverlays } from '../feedback/overlays';

/**
 * Asks before the screen is left with unsaved edits, by any button or gesture.
 * Returns a function that closes the screen without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { askConfirmation } = useOverlays();
  const isSavedRef = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    return (
      isSavedRef.current ||
      askConfirmation({
        title: 'Discard your changes?',
        message: 'They haven’t been saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      })
    );
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return () => {
    isSavedRef.current = true;
    closeScreen();
  };
}

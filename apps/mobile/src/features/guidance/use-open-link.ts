import { Linking } from 'react-native';

import { useOverlays } from '../../ui/feedback/overlays';

/** Returns a function that opens a validated https `url` in the phone's browser. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { showToast } = useOverlays();
  return async (url) => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ message: 'This link couldn’t be opened on your phone.', isError: true });
    }
  };
}

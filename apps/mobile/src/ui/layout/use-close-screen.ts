import { router, useNavigation } from 'expo-router';

/** Returns a function that leaves the calling screen. A repeated call does not leave a second one. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}

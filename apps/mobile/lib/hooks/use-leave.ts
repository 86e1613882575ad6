import { router, useNavigation } from 'expo-router';

/** A screen opened by its address has nothing behind it, so it goes home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/**
 * For leaving a screen after a save: back, or on to a path. A slow save may end when the person has
 * already gone elsewhere, and then it leaves them there and returns false.
 */
export function useLeave(): (path?: string) => boolean {
  const navigation = useNavigation();
  return (path) => {
    if (!navigation.isFocused()) return false;
    if (path) router.replace(path);
    else goBack();
    return true;
  };
}

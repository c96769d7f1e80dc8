import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAccountUser } from './useAccountUser';

/** Returns a function that runs `action` now or after the user signs in. Backing out of sign-in drops it. */
export function useRunSignedIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useAccountUser() !== undefined;
  const pendingActionRef = useRef<() => void>(undefined);

  useEffect(() => {
    if (!isFocused) return;
    if (isSignedIn) pendingActionRef.current?.();
    pendingActionRef.current = undefined;
  }, [isFocused, isSignedIn]);

  return (action) => {
    if (isSignedIn) return action();
    pendingActionRef.current = action;
    navigation.navigate('SignIn');
  };
}

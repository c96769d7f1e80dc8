import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back once `isComplete` and this screen is on top, so a stack of such screens closes one after another. */
export function useCloseWhen(isComplete: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isComplete && isFocused) navigation.goBack();
  }, [isComplete, isFocused, navigation]);
}

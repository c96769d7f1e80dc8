import { useNavigation } from '@react-navigation/native';
import { SheetLayout, type SheetProps } from './SheetLayout';

/** The layout of a route that is registered with `isSheet`. */
export function SheetScreen(props: Omit<SheetProps, 'onClose'>) {
  const navigation = useNavigation();

  return <SheetLayout {...props} onClose={navigation.goBack} />;
}

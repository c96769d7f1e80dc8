import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface Props {
  children: string;
}

/** The uppercase label at the top of a `HeroCard`. */
export function HeroCaption({ children }: Props) {
  return (
    <AppText variant="caption" color="onHeroMuted" style={styles.caption}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { textTransform: 'uppercase' },
});

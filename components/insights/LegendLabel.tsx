import { StyleSheet, View } from 'react-native';
import { radii, scaleSize } from '@/constants/theme';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';

interface Props {
  label: string;
  color: string;
  value?: string;
}

export function LegendLabel({ label, color, value }: Props) {
  return (
    <Inline accessible>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText color="secondary">{label}</AppText>
      {value ? (
        <AppText variant="strong" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, marginLeft: 'auto' },
  swatch: { width: scaleSize(10), height: scaleSize(10), borderRadius: radii.round },
});

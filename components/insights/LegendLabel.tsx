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
    <Inline accessible isWrapping style={styles.row}>
      <Inline style={styles.label}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <AppText color="secondary">{label}</AppText>
      </Inline>
      {value ? (
        <AppText variant="strong" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  swatch: { width: scaleSize(10), height: scaleSize(10), borderRadius: radii.round },
});

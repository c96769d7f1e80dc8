import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Stack } from './Stack';

interface Props {
  steps: string[];
}

/** Instructions to follow in order. */
export function NumberedSteps({ steps }: Props) {
  return (
    <Stack>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="caption" color="accentText">
              {index + 1}
            </AppText>
          </View>
          <AppText color="secondary" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: sizes.checkbox,
    minHeight: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, paddingTop: spacing.xxs },
});

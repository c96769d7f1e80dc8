import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { PrintLine } from '@/services/register/printouts';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';

interface Props {
  lines: PrintLine[];
}

export function PrintoutLines({ lines }: Props) {
  return (
    <Stack gap="xxs">
      {lines.map(({ text, value, isBold, startsGroup }, index) => {
        const textProps = isBold
          ? ({ variant: 'strong' } as const)
          : ({ variant: 'note', color: 'secondary' } as const);
        return value === undefined ? (
          <AppText key={index} align="center" {...textProps}>
            {text}
          </AppText>
        ) : (
          <View key={index} accessible style={[styles.pair, startsGroup && index > 0 && styles.groupStart]}>
            <AppText {...textProps}>{text}</AppText>
            <AppText style={styles.value} {...textProps}>
              {value}
            </AppText>
          </View>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  groupStart: { marginTop: spacing.sm },
  value: { marginLeft: 'auto' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { FieldFrame, fieldStyles, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import type { ChoiceProps } from './OptionList';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

type Props<Value> = FieldLabels & ChoiceProps<Value>;

export function SelectField<Value extends string | number>({ options, value, onChange, ...labels }: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? t('common.choose');

  return (
    <FieldFrame {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.box, Boolean(labels.errorMessage) && fieldStyles.invalid]}
      >
        <AppText variant="label" color={selectedOption ? 'text' : 'muted'}>
          {text}
        </AppText>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={labels.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

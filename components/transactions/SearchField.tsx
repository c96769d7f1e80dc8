import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '@/constants/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Icon name="search" color="muted" />
      <TextInput
        aria-label={t('transactions.list.search')}
        placeholder={t('transactions.list.searchPlaceholder')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="x"
          label={t('transactions.list.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.label.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

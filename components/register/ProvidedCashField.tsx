import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseProvidedCash } from '@/domain/register/forms';
import { suggestCashAmounts } from '@/domain/register/receipts';
import { formatAmountInput, formatDecimal, formatMoney } from '@/utils/format';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  totalMinor: number;
  text: string;
  onChangeText: (text: string) => void;
}

/** The optional sum that the customer hands over, and the change due from it. */
export function ProvidedCashField({ totalMinor, text, onChangeText }: Props) {
  const { t } = useTranslation();
  const { providedMinor, errorCode } = parseProvidedCash(text, totalMinor);

  return (
    <Card>
      <Stack gap="xxs">
        <TextField
          label={t('register.sale.provided')}
          placeholder={t('register.sale.exactAmount')}
          keyboardType="decimal-pad"
          suffix="₴"
          value={text}
          onChangeText={onChangeText}
          errorMessage={errorCode && t(errorCode)}
        />
        <Inline isWrapping gap="xs" style={styles.suggestions}>
          {suggestCashAmounts(totalMinor).map((amountMinor) => (
            <Chip
              key={amountMinor}
              label={`${formatDecimal(amountMinor / 100)} ₴`}
              onPress={() => onChangeText(formatAmountInput(amountMinor))}
            />
          ))}
        </Inline>
      </Stack>
      {providedMinor !== undefined && (
        <ValueRow isTotal label={t('register.sale.change')} value={formatMoney(providedMinor - totalMinor)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already spaces the rows.
  suggestions: { rowGap: 0 },
});

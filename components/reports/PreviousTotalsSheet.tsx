import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { manualTotalsSchema, type ManualTotals } from '@/domain/filings/declarationForms';
import { ZERO_TOTALS } from '@/domain/filings/declaredTotals';
import type { TaxTotals } from '@/domain/filings/types';
import type { Quarter } from '@/domain/periods';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { removeManualTotals, saveManualTotals } from '@/services/filings/declarationInputs';
import { findManualQuotedTotals } from '@/services/filings/getFiledTotals';
import { formatAmountInput } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

interface Props {
  quarter: Quarter;
  totals: TaxTotals;
  isManual: boolean;
  onClose: () => void;
}

/** In the order of the declaration's rows. */
const FIELD_NAMES = [
  'singleTaxMinor',
  'quotedTotals.singleTaxMinor',
  'militaryMinor',
  'quotedTotals.militaryMinor',
] as const;

function toTotalsInput(totals: TaxTotals | undefined) {
  return {
    singleTaxMinor: totals ? formatAmountInput(totals.singleTaxMinor) : '',
    militaryMinor: totals ? formatAmountInput(totals.militaryMinor) : '',
  };
}

export function PreviousTotalsSheet({ quarter, totals, isManual, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { formatQuarter } = useDateFormats();
  const quotedTotals = useDataQuery(findManualQuotedTotals, profileId, quarter);
  const isFirstQuarter = quarter.quarter === 1;
  const fieldNames = FIELD_NAMES.filter((name) => !isFirstQuarter || !name.startsWith('quotedTotals'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(manualTotalsSchema),
    // Rows 13 and 24 get no calculated default: only they show whether the declaration includes a correction.
    defaultValues: {
      ...toTotalsInput(totals),
      quotedTotals: toTotalsInput(isFirstQuarter ? ZERO_TOTALS : quotedTotals),
    },
  });
  const saveTotals = useAction(
    (manualTotals?: ManualTotals) => {
      if (manualTotals) saveManualTotals(dependencies, profileId, quarter, manualTotals);
      else removeManualTotals(dependencies, profileId, quarter);
      onClose();
    },
    { successMessage: t('common.saved') },
  );

  return (
    <BottomSheet
      title={t('reports.previous.title')}
      subtitle={formatQuarter(quarter)}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSubmit((values) => saveTotals.run(values))} />}
    >
      <AppText color="secondary">{t('reports.previous.explanation')}</AppText>
      {fieldNames.map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`reports.previous.${name}`)}
          keyboardType="decimal-pad"
          suffix="₴"
        />
      ))}
      {isManual && <Button variant="text" label={t('reports.previous.reset')} onPress={saveTotals.run} />}
    </BottomSheet>
  );
}

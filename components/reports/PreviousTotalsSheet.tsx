import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { taxTotalsSchema } from '@/domain/filings/declarationForms';
import type { TaxTotals } from '@/domain/filings/types';
import type { Quarter } from '@/domain/periods';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { removeManualTotals, saveManualTotals } from '@/services/filings/declarationInputs';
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

export function PreviousTotalsSheet({ quarter, totals, isManual, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { formatQuarter } = useDateFormats();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(taxTotalsSchema),
    defaultValues: {
      singleTaxMinor: formatAmountInput(totals.singleTaxMinor),
      militaryMinor: formatAmountInput(totals.militaryMinor),
    },
  });
  const saveTotals = useAction(
    (manualTotals?: TaxTotals) => {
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
      {(['singleTaxMinor', 'militaryMinor'] as const).map((name) => (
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

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import { ledgerRangeSchema } from '@/domain/insights/ledger';
import { formatNumericDate } from '@/utils/format';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function LedgerRangeSheet({ range, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ledgerRangeSchema),
    defaultValues: { startDate: formatNumericDate(range.startDate), endDate: formatNumericDate(range.endDate) },
  });

  const applyRange = handleSubmit((newRange) => {
    onChange(newRange);
    onClose();
  });

  return (
    <BottomSheet
      title={t('insights.ledger.customRange')}
      onClose={onClose}
      footer={<Button label={t('common.show')} onPress={applyRange} />}
    >
      <FormField control={control} name="startDate" type="date" label={t('insights.ledger.startDate')} />
      <FormField control={control} name="endDate" type="date" label={t('insights.ledger.endDate')} />
    </BottomSheet>
  );
}

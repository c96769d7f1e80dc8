import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import { createCoverageSchema } from '@/domain/statements/coverage';
import { useToday } from '@/hooks/useToday';
import { formatNumericDate } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

export interface CoverageProps {
  coverage: DateRange;
  /** The dates of the file's operations, which the coverage must include. */
  rowRange: DateRange | undefined;
  onChange: (coverage: DateRange) => void;
}

interface Props extends CoverageProps {
  onClose: () => void;
}

export function CoverageSheet({ coverage, rowRange, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCoverageSchema(rowRange, today)),
    defaultValues: { startDate: formatNumericDate(coverage.startDate), endDate: formatNumericDate(coverage.endDate) },
  });

  const saveCoverage = handleSubmit((range) => {
    onChange(range);
    onClose();
  });

  return (
    <BottomSheet
      title={t('imports.coverage.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveCoverage} />}
    >
      <AppText color="secondary">{t('imports.coverage.hint')}</AppText>
      <FormField control={control} name="startDate" type="date" label={t('imports.coverage.startDate')} />
      <FormField control={control} name="endDate" type="date" label={t('imports.coverage.endDate')} />
    </BottomSheet>
  );
}

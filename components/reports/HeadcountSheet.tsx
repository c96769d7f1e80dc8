import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { headcountSchema } from '@/domain/filings/declarationForms';
import type { DeclarationOptions, Filing } from '@/domain/filings/types';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { updateDeclarationOptions } from '@/services/filings/declarationInputs';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

interface Props {
  filing: Filing;
  employeeCount: number;
  onClose: () => void;
}

export function HeadcountSheet({ filing, employeeCount, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(headcountSchema),
    defaultValues: { employeeCount: String(employeeCount) },
  });
  const saveHeadcount = useAction((changes: Partial<DeclarationOptions>) => {
    updateDeclarationOptions(dependencies, filing, changes);
    onClose();
  });

  return (
    <BottomSheet
      title={t('reports.payroll.employees')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSubmit((values) => saveHeadcount.run(values))} />}
    >
      <FormField
        control={control}
        name="employeeCount"
        label={t('reports.settings.headcount')}
        hint={t('reports.settings.headcountNote')}
        keyboardType="number-pad"
      />
    </BottomSheet>
  );
}

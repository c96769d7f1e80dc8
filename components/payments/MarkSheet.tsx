import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getEarlierDate, type IsoDate } from '@/domain/dates';
import { createMarkSchema } from '@/domain/payments/paymentForms';
import type { Obligation } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { useToday } from '@/hooks/useToday';
import { markObligation } from '@/services/payments/corrections';
import { recordSuccess } from '@/services/ratingPrompt';
import { runInBackground } from '@/services/runInBackground';
import { formatMoney, formatNumericDate } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

interface Props {
  obligation: Obligation;
  onClose: () => void;
}

/** Marks a tax as paid from another account, or a return as filed elsewhere. */
export function MarkSheet({ obligation, onClose }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profile = useActiveProfile();
  const today = useToday();
  const { getFullTitle } = useObligationText();
  const markKey = isTaxKind(obligation.kind) ? 'markPaid' : 'markFiled';

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createMarkSchema(today)),
    defaultValues: { date: formatNumericDate(getEarlierDate(today, obligation.safePaymentDate)) },
  });
  const saveMark = useAction(
    (date: IsoDate) => {
      markObligation(dependencies, profile.id, obligation.id, date);
      onClose();
      runInBackground(dependencies, recordSuccess(dependencies));
    },
    { successMessage: t('common.saved') },
  );

  return (
    <BottomSheet
      title={t(`payments.${markKey}.title`)}
      subtitle={getFullTitle(obligation)}
      onClose={onClose}
      footer={
        <Button label={t(`payments.${markKey}.action`)} onPress={handleSubmit(({ date }) => saveMark.run(date))} />
      }
    >
      <AppText color="secondary">
        {t(`payments.${markKey}.message`, { amount: formatMoney(obligation.remainingMinor) })}
      </AppText>
      <FormField control={control} name="date" type="date" label={t(`payments.${markKey}.date`)} />
    </BottomSheet>
  );
}

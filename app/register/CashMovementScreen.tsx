import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Divider } from '@/components/ui/Divider';
import { FormField } from '@/components/ui/FormField';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ValueRow } from '@/components/ui/ValueRow';
import { cashMovementSchema } from '@/domain/register/forms';
import type { CashMovementKind } from '@/domain/register/types';
import { useReceiptAction } from '@/hooks/register/useReceiptAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getShiftReport } from '@/services/register/queries';
import { issueCashMovement } from '@/services/register/receipts';
import { formatAmountInput, formatMoney } from '@/utils/format';
import type { ScreenProps } from '../navigation/screenRegistry';

export function CashMovementScreen({ route }: ScreenProps<{ kind: CashMovementKind; shiftId: string }>) {
  const { t } = useTranslation();
  const { kind, shiftId } = route.params;
  const { cashMinor } = useDataQuery(getShiftReport, shiftId);
  const movementAction = useReceiptAction(issueCashMovement);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(cashMovementSchema),
    defaultValues: { amount: '' },
  });
  const submitForm = handleSubmit(({ amount }) => movementAction.run({ kind, amountMinor: amount }));

  return (
    <Screen
      title={t(`register.kinds.${kind}`)}
      footer={
        <Button label={t(`register.cash.${kind}.submit`)} isLoading={movementAction.isRunning} onPress={submitForm} />
      }
    >
      <Card>
        <ValueRow label={t('register.cash.balance')} value={formatMoney(cashMinor)} />
        <Divider />
        <FormField
          autoFocus
          isProminent
          control={control}
          name="amount"
          label={t('register.cash.amount')}
          keyboardType="decimal-pad"
          suffix="₴"
        />
        {kind === 'withdrawal' && cashMinor > 0 && (
          <Inline>
            <Chip
              label={t('register.cash.all')}
              onPress={() => setValue('amount', formatAmountInput(cashMinor), { shouldValidate: true })}
            />
          </Inline>
        )}
      </Card>
      <Notice message={t(`register.cash.${kind}.hint`)} />
      <DiscardGuard hasChanges={formState.isDirty && !movementAction.isRunning && !movementAction.hasSucceeded} />
    </Screen>
  );
}

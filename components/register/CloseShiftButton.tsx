import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNetTakings } from '@/domain/register/totals';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import type { ShiftReport } from '@/services/register/queries';
import { closeShift } from '@/services/register/shifts';
import { formatMoney } from '@/utils/format';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  report: ShiftReport;
  variant: 'primary' | 'secondary';
}

export function CloseShiftButton({ report: { shift, totals, cashMinor }, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);

  const closeAction = useAction(async () => {
    await closeShift(dependencies, shift.id);
    dependencies.haptics.signalSuccess();
    navigation.navigate('ShiftReport', { shiftId: shift.id });
  });

  return (
    <>
      <Button
        icon="lock"
        variant={variant}
        label={t('register.shift.close')}
        isLoading={closeAction.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('register.shift.closeTitle')}
          message={t('register.shift.closeMessage', {
            takings: formatMoney(getNetTakings(totals)),
            cash: formatMoney(cashMinor),
          })}
          confirmLabel={t('register.shift.closeConfirm')}
          onConfirm={closeAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

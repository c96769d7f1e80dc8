import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNetTakings } from '@/domain/register/totals';
import type { ShiftReport } from '@/services/register/queries';
import { formatMoney } from '@/utils/format';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  report: ShiftReport;
  variant: 'primary' | 'secondary';
  isLoading: boolean;
  onConfirm: () => void;
}

export function CloseShiftButton({ report: { totals, cashMinor }, variant, isLoading, onConfirm }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        icon="lock"
        variant={variant}
        label={t('register.shift.close')}
        isLoading={isLoading}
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
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

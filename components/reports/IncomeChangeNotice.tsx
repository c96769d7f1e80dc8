import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { listIncomeChanges, recordCorrection, type IncomeChange } from '@/services/filings/incomeChanges';
import type { TaxReturn } from '@/services/filings/returns';
import { formatMoney } from '@/utils/format';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

interface Props {
  taxReturn: TaxReturn;
}

/** Shown on a filed declaration while it needs a correction. */
export function IncomeChangeNotice({ taxReturn: { profileId, obligationId } }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = useDataQuery(listIncomeChanges, profileId).find((item) => item.obligationId === obligationId);
  const confirmCorrection = useAction(
    (confirmedChange: IncomeChange) => recordCorrection(dependencies, confirmedChange),
    {
      successMessage: t('common.saved'),
    },
  );

  if (!change) return null;
  const amounts = { declared: formatMoney(change.declaredMinor), current: formatMoney(change.currentMinor) };
  const laterNote = change.hasLaterDeclaration ? ` ${t('reports.correction.laterDeclaration')}` : '';
  return (
    <>
      <Notice
        tone="warning"
        title={t('tax.calculation.correctionTitle')}
        message={t(`reports.correction.${change.reason}.message`, amounts) + laterNote}
        action={{ label: t('reports.correction.action'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('reports.correction.confirmTitle')}
          message={t(`reports.correction.${change.reason}.confirmMessage`, amounts) + laterNote}
          confirmLabel={t('reports.export.confirm')}
          onConfirm={() => confirmCorrection.run(change)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

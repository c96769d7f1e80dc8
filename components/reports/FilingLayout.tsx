import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { TaxReturn } from '@/services/filings/returns';
import { capitalizeText } from '@/utils/format';
import { ReadOnlyNotice } from '../profile/ReadOnlyNotice';
import { Screen } from '../ui/Screen';

interface Props {
  taxReturn: TaxReturn;
  footer?: ReactNode;
  children: ReactNode;
}

export function FilingLayout({ taxReturn, footer, children }: Props) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormats();
  const { getDeadlineText } = useObligationText();
  const { type, period, obligation } = taxReturn;
  const periodName = capitalizeText(formatPeriod(period));

  return (
    <Screen
      testID="filing"
      title={t(`tax.kinds.${type}`)}
      subtitle={obligation ? `${periodName} · ${getDeadlineText(obligation)}` : periodName}
      footer={footer}
    >
      <ReadOnlyNotice />
      {children}
    </Screen>
  );
}

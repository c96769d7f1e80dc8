import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import type { BalanceComparison, Explanation } from '@/domain/cabinet/compareBalances';
import { formatMoney } from '@/utils/format';
import { OBLIGATION_ICONS } from '../tax/ObligationRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Inline } from '../ui/Inline';
import { Notice } from '../ui/Notice';
import { ValueRow } from '../ui/ValueRow';
import { ComparisonFigure } from './ComparisonFigure';

interface Props {
  comparison: BalanceComparison;
}

const EXPLANATION_TONES: Record<Explanation['reason'], Tone> = {
  matches: 'success',
  overpaid: 'success',
  noAccount: 'neutral',
  penalty: 'neutral',
  paymentInTransit: 'neutral',
  paidEarly: 'accent',
  esvReserved: 'accent',
  uncoveredPeriods: 'warning',
  cabinetHigher: 'warning',
  appHigher: 'warning',
  esvUnassessed: 'warning',
};

export function ComparisonCard({ comparison: { kind, balance, overdueMinor, upcomingMinor, explanations } }: Props) {
  const { t } = useTranslation();
  const rows = [
    { label: t('cabinet.balance.states.penalty'), amountMinor: balance?.penaltyMinor, valueColor: 'danger' as const },
    { label: t('cabinet.balance.assessed'), amountMinor: balance?.assessedMinor },
    { label: t('cabinet.balance.paid'), amountMinor: balance?.paidMinor },
    { label: t('cabinet.balance.upcoming'), amountMinor: upcomingMinor, note: t('cabinet.balance.upcomingNote') },
  ];

  return (
    <Card testID={`comparison-${kind}`}>
      <Inline gap="md">
        <IconTile icon={OBLIGATION_ICONS[kind]} size="small" />
        <AppText role="heading" variant="section">
          {t(`tax.kinds.${kind}`)}
        </AppText>
      </Inline>
      <Inline isWrapping>
        <ComparisonFigure
          source={t('cabinet.balance.cabinetColumn')}
          caption={t('cabinet.balance.debtCaption')}
          amountMinor={balance?.debtMinor ?? 0}
        />
        <ComparisonFigure
          source={t('cabinet.balance.appColumn')}
          caption={t('cabinet.balance.overdueCaption')}
          amountMinor={overdueMinor}
        />
      </Inline>
      {rows.map(({ amountMinor, ...row }) =>
        amountMinor ? <ValueRow key={row.label} value={formatMoney(amountMinor)} {...row} /> : null,
      )}
      {explanations.map(({ reason, amountMinor }) => (
        <Notice
          key={reason}
          tone={EXPLANATION_TONES[reason]}
          message={t(`cabinet.balance.explanations.${reason}`, { amount: formatMoney(amountMinor) })}
        />
      ))}
    </Card>
  );
}

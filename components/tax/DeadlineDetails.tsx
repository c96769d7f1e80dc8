import { useTranslation } from 'react-i18next';
import type { CalculatedObligation } from '@/domain/tax/types';
import { useDateFormats } from '@/hooks/useDateFormats';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface Props {
  obligation: CalculatedObligation;
}

export function DeadlineDetails({ obligation: { kind, dueDate, safePaymentDate, deadlineRule, calcTrace } }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();

  return (
    <Section title={t('tax.calculation.deadline')}>
      <RowGroup>
        <ListRow
          title={t('tax.calculation.dueDate')}
          value={formatDate(dueDate)}
          subtitle={t(`tax.calculation.deadlineRules.${deadlineRule}`)}
        />
        {safePaymentDate !== dueDate && (
          <ListRow
            title={t('tax.calculation.safeDate')}
            value={formatDate(safePaymentDate)}
            subtitle={t('tax.calculation.safeDateNote')}
          />
        )}
        <ListRow
          title={t('tax.calculation.ruleYear')}
          value={String(calcTrace.ruleYear)}
          subtitle={calcTrace.legalReference}
        />
      </RowGroup>
      {calcTrace.formula === 'fixed' && (
        <AppText variant="note" color="muted">
          {t(kind === 'esv' ? 'tax.calculation.esvExemptions' : 'tax.calculation.advanceExemptions')}
        </AppText>
      )}
    </Section>
  );
}

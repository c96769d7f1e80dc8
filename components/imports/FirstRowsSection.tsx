import { useTranslation } from 'react-i18next';
import type { StatementRow } from '@/domain/transactions/types';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatSignedMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface Props {
  rows: StatementRow[];
}

const SHOWN_ROW_COUNT = 4;

export function FirstRowsSection({ rows }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();

  return (
    <Section title={t('imports.preview.rowsTitle')}>
      <RowGroup>
        {rows.slice(0, SHOWN_ROW_COUNT).map(({ date, amountMinor, currency, counterparty, description }, index) => (
          <ListRow
            key={index}
            title={counterparty || t('imports.preview.noCounterparty')}
            value={formatSignedMoney(amountMinor, currency)}
            valueColor={amountMinor > 0 ? 'success' : 'text'}
          >
            <AppText variant="note" color="muted" numberOfLines={2}>
              {description && description !== counterparty ? `${formatDate(date)} · ${description}` : formatDate(date)}
            </AppText>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

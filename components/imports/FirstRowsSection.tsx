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

const SHOWN_ROW_COUNT = 3;

export function FirstRowsSection({ rows }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();

  return (
    <Section title={t('imports.preview.rowsTitle')}>
      <RowGroup>
        {rows.slice(0, SHOWN_ROW_COUNT).map(({ date, amountMinor, currency, counterparty, description }, index) => (
          <ListRow
            key={index}
            title={formatDate(date)}
            value={formatSignedMoney(amountMinor, currency)}
            valueColor={amountMinor > 0 ? 'success' : 'text'}
          >
            <AppText variant="note" color="secondary" numberOfLines={1}>
              {counterparty || t('imports.preview.noCounterparty')}
            </AppText>
            {description !== '' && description !== counterparty && (
              <AppText variant="note" color="muted" numberOfLines={1}>
                {description}
              </AppText>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

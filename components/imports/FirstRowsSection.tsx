import { useTranslation } from 'react-i18next';
import { TruncatedText } from '@/components/ui/TruncatedText';
import type { StatementRow } from '@/domain/transactions/types';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatSignedMoney } from '@/utils/format';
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
            <TruncatedText variant="note" color="secondary">
              {counterparty || t('imports.preview.noCounterparty')}
            </TruncatedText>
            {description !== '' && description !== counterparty && (
              <TruncatedText variant="note" color="muted">
                {description}
              </TruncatedText>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

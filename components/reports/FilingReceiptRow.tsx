import { useTranslation } from 'react-i18next';
import type { Filing } from '@/domain/filings/types';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  receipt: Filing['receipts'][number];
}

export function FilingReceiptRow({ receipt: { number, outcome, text } }: Props) {
  const { t } = useTranslation();
  const title = t('reports.outcome.receipt', { number });

  // The text of a rejection is shown above, where it cannot be missed.
  if (outcome === 'rejected') {
    return (
      <ListRow leading={<IconTile icon="x" tone="danger" />} title={title} subtitle={t('reports.status.rejected')} />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="check" tone="success" />}
      title={title}
      subtitle={text || t('reports.outcome.noReceiptText')}
    />
  );
}

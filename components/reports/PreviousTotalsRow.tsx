import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaxTotals, TotalsOrigin } from '@/domain/filings/types';
import type { Quarter } from '@/domain/periods';
import { ListRow } from '../ui/ListRow';
import { PreviousTotalsSheet } from './PreviousTotalsSheet';

interface Props {
  quarter: Quarter;
  totals: TaxTotals;
  origin: TotalsOrigin | 'calculated';
}

export function PreviousTotalsRow({ quarter, totals, origin }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('reports.previous.title')}
        subtitle={t(`reports.previous.origins.${origin}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PreviousTotalsSheet
          quarter={quarter}
          totals={totals}
          isManual={origin === 'manual'}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

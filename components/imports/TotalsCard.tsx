import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '@/services/imports/previewImport';
import { formatDateRange, formatDecimal, formatSignedMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  preview: ImportPreview;
}

export function TotalsCard({ preview: { rows, rowRange, totals, duplicateCount } }: Props) {
  const { t } = useTranslation();

  return (
    <Card>
      <Stack>
        <Stack gap="xxs">
          <AppText variant="figure">
            {t('imports.operationCount', { count: rows.length, formattedCount: formatDecimal(rows.length) })}
          </AppText>
          {rowRange && (
            <AppText variant="note" color="muted">
              {formatDateRange(rowRange)}
            </AppText>
          )}
        </Stack>
        {duplicateCount > 0 && (
          <Inline isWrapping>
            <Badge
              tone="success"
              icon="plus"
              label={t('imports.preview.newRows', { count: rows.length - duplicateCount })}
            />
            <Badge icon="copy" label={t('imports.preview.duplicates', { count: duplicateCount })} />
          </Inline>
        )}
        {totals.map(({ currency, creditMinor, debitMinor }) => (
          <Fragment key={currency}>
            <Divider />
            <ValueRow
              label={t('imports.preview.credits')}
              value={formatSignedMoney(creditMinor, currency)}
              valueColor="success"
            />
            <ValueRow label={t('imports.preview.debits')} value={formatSignedMoney(debitMinor, currency)} />
          </Fragment>
        ))}
      </Stack>
    </Card>
  );
}

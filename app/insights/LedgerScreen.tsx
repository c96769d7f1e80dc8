import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaidGate } from '@/components/account/PaidGate';
import { LedgerExportButtons } from '@/components/insights/LedgerExportButtons';
import { LedgerPreview } from '@/components/insights/LedgerPreview';
import { LedgerRangeSheet } from '@/components/insights/LedgerRangeSheet';
import { PeriodPicker } from '@/components/insights/PeriodPicker';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import type { DateRange } from '@/domain/dates';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { usePeriodSelection } from '@/hooks/insights/usePeriodSelection';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getLedger } from '@/services/insights/getLedger';
import { formatDateRange } from '@/utils/format';

export function LedgerScreen() {
  const { t } = useTranslation();
  const isPaid = usePaidAccess();
  const selection = usePeriodSelection('quarter');
  const [customRange, setCustomRange] = useState<DateRange>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = customRange ?? selection.period;
  const ledger = useDataQuery(getLedger, useActiveProfile().id, range);

  const rangeButton = (
    <IconButton icon="calendar" label={t('insights.ledger.customRange')} onPress={() => setIsSheetOpen(true)} />
  );
  return (
    <Screen
      title={t('insights.ledger.title')}
      actions={isPaid && rangeButton}
      footer={isPaid && ledger && <LedgerExportButtons range={range} />}
    >
      <PaidGate feature="ledger">
        <Stack>
          {customRange ? (
            <Inline isSpread>
              <AppText variant="section">{formatDateRange(customRange)}</AppText>
              <IconButton icon="x" label={t('insights.ledger.resetRange')} onPress={() => setCustomRange(undefined)} />
            </Inline>
          ) : (
            <PeriodPicker selection={selection} />
          )}
          {ledger ? (
            <LedgerPreview key={range.startDate + range.endDate} ledger={ledger} />
          ) : (
            <MessageCard
              icon="calendar"
              title={t('insights.ledger.noDays')}
              message={t('insights.errors.emptyRange')}
            />
          )}
        </Stack>
        {isSheetOpen && (
          <LedgerRangeSheet
            range={ledger?.range ?? range}
            onChange={setCustomRange}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </PaidGate>
    </Screen>
  );
}

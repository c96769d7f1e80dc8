import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { SyncNotice } from '@/components/banks/SyncNotice';
import { CabinetBalanceCard } from '@/components/cabinet/CabinetBalanceCard';
import { CorrectionNotice } from '@/components/home/CorrectionNotice';
import { FirstStatementCard } from '@/components/home/FirstStatementCard';
import { HomeTopBar } from '@/components/home/HomeTopBar';
import { LimitCard } from '@/components/home/LimitCard';
import { MissingRulesNotice } from '@/components/home/MissingRulesNotice';
import { NextStepCard } from '@/components/home/NextStepCard';
import { PayrollPayments } from '@/components/home/PayrollPayments';
import { PeriodCard } from '@/components/home/PeriodCard';
import { Shortcuts } from '@/components/home/Shortcuts';
import { UncalculatedAdvances } from '@/components/home/UncalculatedAdvances';
import { Checklist } from '@/components/payments/Checklist';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { CompletenessNotices } from '@/components/tax/CompletenessNotices';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Stack } from '@/components/ui/Stack';
import { isSameQuarter, type Quarter } from '@/domain/periods';
import { RULE_YEARS_RANGE } from '@/domain/tax/ruleYears';
import { usePullToRefresh } from '@/hooks/banks/usePullToRefresh';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getQuarterChoices } from '@/services/tax/quarters';

export function HomeScreen() {
  const refresh = usePullToRefresh();
  const { quarters, openQuarters, defaultQuarter } = useDataQuery(getQuarterChoices, useActiveProfile().id);
  const [chosenQuarter, setChosenQuarter] = useState<Quarter>();
  const quarter = chosenQuarter ?? defaultQuarter;
  const scrollRef = useRef<ScrollView>(null);
  const periodOffsetRef = useRef(0);

  // The period card is often below the fold, where a new choice would go unnoticed.
  function showQuarter(selectedQuarter: Quarter) {
    setChosenQuarter(selectedQuarter);
    scrollRef.current?.scrollTo({ y: periodOffsetRef.current });
  }

  return (
    <ScreenLayout
      testID="home"
      refresh={refresh}
      scrollRef={scrollRef}
      header={<HomeTopBar quarters={quarters} quarter={quarter} onQuarterChange={showQuarter} />}
    >
      <Stack gap="xl" onLayout={({ nativeEvent }) => (periodOffsetRef.current = nativeEvent.layout.height)}>
        <Stack>
          <ReadOnlyNotice />
          <NextStepCard />
          <MissingRulesNotice />
          <UncalculatedAdvances />
          <CorrectionNotice />
          <SyncNotice />
          <CompletenessNotices range={RULE_YEARS_RANGE} causes={['missingRates', 'unreviewed']} />
          <PermissionNotice permission="undetermined" />
        </Stack>
        <PayrollPayments />
        <Checklist />
        <FirstStatementCard />
      </Stack>
      <PeriodCard
        quarter={quarter}
        otherOpenQuarter={openQuarters.find((openQuarter) => !isSameQuarter(openQuarter, quarter))}
        onQuarterChange={showQuarter}
      />
      <LimitCard year={quarter.year} />
      <CabinetBalanceCard />
      <Shortcuts />
    </ScreenLayout>
  );
}

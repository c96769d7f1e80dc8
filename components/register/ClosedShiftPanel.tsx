import { useTranslation } from 'react-i18next';
import { refreshReminders } from '@/hooks/reminders/useReminders';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { listShifts } from '@/services/register/queries';
import { openShift } from '@/services/register/shifts';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { ShiftRow } from './ShiftRow';

const RECENT_SHIFT_COUNT = 5;

export function ClosedShiftPanel() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const summaries = useDataQuery(listShifts, profileId, RECENT_SHIFT_COUNT);

  const openAction = useAction(
    async () => {
      await openShift(dependencies, profileId);
      // For the reminder to close the shift.
      if ((await dependencies.notifier.getPermissionStatus()) !== 'undetermined') return;
      await dependencies.notifier.requestPermission();
      await refreshReminders(dependencies);
    },
    { successMessage: t('register.shift.opened') },
  );

  return (
    <>
      <HeroCard>
        <Stack gap="xs" style={heroStyles.smallText}>
          <AppText role="heading" variant="figure" color="onHero">
            {t('register.shift.closedTitle')}
          </AppText>
          <AppText color="onHeroMuted">{t('register.shift.closedMessage')}</AppText>
        </Stack>
        <Button
          icon="unlock"
          label={t('register.shift.open')}
          isLoading={openAction.isRunning}
          onPress={openAction.run}
        />
      </HeroCard>
      {summaries.length > 0 && (
        <Section title={t('register.history.recentShifts')}>
          <RowGroup>
            {summaries.map((summary) => (
              <ShiftRow key={summary.shift.id} summary={summary} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

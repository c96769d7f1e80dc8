import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { AppText } from '@/components/ui/AppText';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toIsoDate } from '@/domain/dates';
import { REMINDER_TYPES } from '@/domain/reminders/planReminders';
import type { Settings } from '@/domain/settings';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';
import { listReminderNotifications } from '@/services/reminders/listReminderNotifications';
import { updateSettings } from '@/services/settings';

const UPCOMING_COUNT = 6;
const CHRONOLOGICAL_TYPES = [...REMINDER_TYPES].reverse();

export function RemindersScreen() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { remindersOn, reminderTypes } = useSettings();
  const notifications = useDataQuery(listReminderNotifications).slice(0, UPCOMING_COUNT);
  const saveSettings = useAction((changes: Partial<Settings>) => updateSettings(dependencies, changes)).run;

  return (
    <Screen title={t('reminders.title')}>
      <PermissionNotice />
      <RowGroup>
        <SwitchRow
          title={t('reminders.enabled')}
          subtitle={t('reminders.enabledNote')}
          value={remindersOn}
          onChange={(isOn) => saveSettings({ remindersOn: isOn })}
        />
      </RowGroup>
      <RowGroup>
        {CHRONOLOGICAL_TYPES.map((type) => (
          <SwitchRow
            key={type}
            title={t(`reminders.types.${type}`)}
            subtitle={t(`reminders.typeNotes.${type}`)}
            isDisabled={!remindersOn}
            value={reminderTypes[type]}
            onChange={(isOn) => saveSettings({ reminderTypes: { ...reminderTypes, [type]: isOn } })}
          />
        ))}
      </RowGroup>
      {notifications.length > 0 && (
        <Section title={t('reminders.upcoming')} description={t('reminders.upcomingNote')}>
          <RowGroup>
            {notifications.map(({ id, fireAt, title, body }) => (
              <ListRow key={id} leading={<DateTile date={toIsoDate(fireAt)} />} title={title}>
                <Stack gap="sm">
                  {body.split('\n').map((line, index) => (
                    <AppText key={index} variant="note" color="muted">
                      {line}
                    </AppText>
                  ))}
                </Stack>
              </ListRow>
            ))}
          </RowGroup>
        </Section>
      )}
      {remindersOn && notifications.length === 0 && (
        <MessageCard icon="bell" title={t('reminders.emptyTitle')} message={t('reminders.emptyMessage')} />
      )}
    </Screen>
  );
}

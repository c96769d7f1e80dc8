import { useTranslation } from 'react-i18next';
import { refreshReminders } from '@/hooks/reminders/useReminders';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';
import { useNotificationStore } from '@/store/notificationStore';
import { Notice } from '../ui/Notice';

interface Props {
  /** Limits the notice to one state of the permission. */
  permission?: 'undetermined' | 'denied';
}

/** Shown while reminders are on but the phone would not deliver them. */
export function PermissionNotice({ permission: requiredPermission }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { remindersOn } = useSettings();
  const permission = useNotificationStore((state) => state.permission);
  const isDenied = permission === 'denied';

  const grantPermission = useAction(async () => {
    if (isDenied) await dependencies.notifier.openSystemSettings();
    else await dependencies.notifier.requestPermission();
    await refreshReminders(dependencies);
  });

  if (!remindersOn || !permission || permission === 'granted') return null;
  if (requiredPermission && permission !== requiredPermission) return null;
  const key = isDenied ? 'reminders.denied' : 'reminders.request';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? 'bell-off' : 'bell'}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t(`${key}.action`), onPress: grantPermission.run }}
    />
  );
}

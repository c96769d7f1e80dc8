import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { DevMenuProps } from './devMenuProps';

const VISIBLE_COUNT = 3;

export function NotificationMenu({ preview: { notifier }, applyChange }: DevMenuProps) {
  const { formatDateTime } = useDateFormats();
  const notifications = notifier.listNotifications().slice(0, VISIBLE_COUNT);

  return (
    <Section title="Notifications (press one to simulate a tap)" variant="label">
      {notifications.length > 0 && (
        <RowGroup>
          {notifications.map((notification) => (
            <ListRow
              key={notification.id}
              title={notification.title}
              subtitle={`${formatDateTime(notification.fireAt)}\n${notification.body}`}
              onPress={() => notifier.tapNotification(notification)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        isCompact
        label="Deny permission"
        variant="secondary"
        onPress={() => applyChange(() => notifier.setPermission('denied'))}
      />
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { useRestoreAction } from '@/hooks/account/useRestoreAction';
import { useStoreName } from '@/hooks/account/useStoreName';
import { useDependencies } from '@/hooks/useDependencies';
import { useOpenLink } from '@/hooks/useOpenLink';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const { storeBilling } = useDependencies();
  const store = useStoreName();
  const isPaid = usePaidAccess();
  const restore = useRestoreAction();
  const openLink = useOpenLink();

  return (
    <Section title={t('account.plan.section')} variant="label">
      <RowGroup>
        {!isPaid && (
          <ListRow
            leading={<IconTile icon="refresh-cw" size="medium" />}
            title={t('account.paywall.restore')}
            subtitle={t('account.plan.restoreNote')}
            trailing={restore.isRunning ? <ActivityIndicator color={colors.accentText} /> : undefined}
            onPress={restore.run}
          />
        )}
        <ListRow
          leading={<IconTile icon="credit-card" size="medium" />}
          title={t('account.plan.manage')}
          subtitle={t('account.plan.manageNote', { store })}
          actionIcon="external-link"
          onPress={() => openLink(storeBilling.managementUrl)}
        />
      </RowGroup>
    </Section>
  );
}

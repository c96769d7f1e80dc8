import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { sortBy } from '@/domain/collections';
import { useBankConnections } from '@/hooks/banks/useBankConnections';
import { useSyncText } from '@/hooks/banks/useSyncText';
import { useSyncStore } from '@/store/syncStore';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Inline';
import { Touchable } from '../ui/Touchable';

/** For the hero card. With several banks it shows the slowest sync, or the oldest one. */
export function SyncPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLastSyncText, getTimeLeftText } = useSyncText();
  const progressById = useSyncStore();
  const connections = useBankConnections().filter((connection) => connection.hasChosenAccounts);
  if (connections.length === 0) return null;

  const runningSyncs = connections.flatMap(({ id }) => progressById[id] ?? []);
  const slowestSync = sortBy(runningSyncs, (progress) => progress.remainingMs).at(-1);
  const [{ lastSyncAt }] = sortBy(connections, (connection) => connection.lastSyncAt?.getTime() ?? 0);
  const idleIcon = lastSyncAt && connections.every(({ status }) => status === 'ok') ? 'check' : 'alert-triangle';
  const icon = slowestSync ? 'refresh-cw' : idleIcon;

  return (
    <Touchable accessibilityHint={t('banks.title')} onPress={() => navigation.navigate('Banks')} style={styles.target}>
      <Inline gap="xs" style={styles.pill}>
        <Icon name={icon} size="small" color={icon === 'check' ? 'onHeroSuccess' : 'onHero'} />
        <AppText variant="caption" color="onHero">
          {slowestSync
            ? t('banks.sync.runningShort', { timeLeft: getTimeLeftText(slowestSync) })
            : getLastSyncText(lastSyncAt)}
        </AppText>
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the pill; the margin keeps the difference out of the card's layout.
  target: { maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -spacing.sm },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: sizes.border,
    borderColor: colors.heroPillBorder,
    backgroundColor: colors.heroPill,
  },
});

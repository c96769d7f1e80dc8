import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useKeyStatus } from '@/hooks/cabinet/useKeyStatus';
import { Notice } from '../ui/Notice';

/** Shown from 30 days before the key expires. */
export function KeyExpiryNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useKeyStatus();
  const action = { label: t('cabinet.key.addNew'), onPress: () => navigation.navigate('ImportKey') };

  if (status.state === 'expired') {
    return (
      <Notice
        tone="danger"
        title={t('cabinet.key.expiredTitle')}
        message={t('cabinet.key.expiredMessage')}
        action={action}
      />
    );
  }
  if (status.state === 'absent' || !status.isExpiringSoon) return null;
  const count = status.remainingDayCount;
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={count === 0 ? t('cabinet.key.lastDayTitle') : t('cabinet.key.expiringTitle', { count })}
      message={t('cabinet.key.expiringMessage')}
      action={action}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useConnectionState } from '@/hooks/banks/useConnectionState';
import type { ConnectionSummary } from '@/services/banks/listSources';
import { useSyncStore } from '@/store/syncStore';
import { Notice } from '../ui/Notice';

interface Props {
  connection: ConnectionSummary;
}

export function ConnectionNotice({ connection }: Props) {
  const { t } = useTranslation();
  const { problem, action } = useConnectionState(connection);
  const isSyncing = useSyncStore((state) => state[connection.id] !== undefined);
  if (!problem || isSyncing) return null;

  const bank = t(`banks.providers.${connection.provider}.name`);
  return <Notice {...problem} title={t('banks.problems.title', { bank })} action={action} />;
}

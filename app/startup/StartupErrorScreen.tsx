import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CenteredLayout } from '@/components/ui/CenteredLayout';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MessageCard } from '@/components/ui/MessageCard';
import { hasErrorCode } from '@/domain/errors';
import { getErrorMessage } from '@/utils/errorMessages';

interface Props {
  error: unknown;
  onRetry: () => void;
  onErase: () => void;
}

export function StartupErrorScreen({ error, onRetry, onErase }: Props) {
  const { t } = useTranslation();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const canErase = hasErrorCode(error, 'common.errors.databaseUnreadable', 'common.errors.databaseKeyMissing');

  return (
    <CenteredLayout>
      <MessageCard icon="database" tone="danger" title={t('common.startup.title')} message={getErrorMessage(t, error)}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {canErase && (
          <Button label={t('common.startup.erase')} variant="text" onPress={() => setIsConfirmingErase(true)} />
        )}
      </MessageCard>
      {isConfirmingErase && (
        <ConfirmSheet
          isDestructive
          title={t('common.startup.eraseTitle')}
          message={t('common.startup.eraseMessage')}
          confirmLabel={t('common.startup.eraseConfirm')}
          onConfirm={onErase}
          onClose={() => setIsConfirmingErase(false)}
        />
      )}
    </CenteredLayout>
  );
}

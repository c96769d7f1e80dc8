import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemovalWarning } from '@/hooks/profile/useRemovalWarning';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { eraseAllData } from '@/services/eraseAllData';
import { listProfiles } from '@/services/profiles/profiles';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function EraseDataButton() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);
  const profileIds = useDataQuery(listProfiles).map(({ id }) => id);
  const removalWarning = useRemovalWarning(t('settings.erase.message'), profileIds);
  const eraseData = useAction(() => eraseAllData(dependencies));

  return (
    <>
      <Button
        label={t('settings.erase.action')}
        variant="danger"
        icon="trash-2"
        isLoading={eraseData.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('settings.erase.title')}
          message={removalWarning}
          confirmLabel={t('settings.erase.confirm')}
          onConfirm={eraseData.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getOfflineWindow } from '@/domain/register/timeLimits';
import type { CashRegister } from '@/domain/register/types';
import { uploadReceipts } from '@/hooks/register/useOfflineUpload';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { countUnsentReceipts } from '@/services/register/queries';
import { useRegisterSyncStore } from '@/store/registerSyncStore';
import { getErrorMessage } from '@/utils/errorMessages';
import { formatDuration } from '@/utils/registerText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Inline } from '../ui/Inline';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  register: CashRegister;
  time: number;
}

/** What the server has not confirmed yet, and how long the register may stay offline. */
export function UploadCard({ register, time }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { profileId, offlineSession } = register;
  const unsentCount = useDataQuery(countUnsentReceipts, profileId);
  const progress = useRegisterSyncStore((states) => states[profileId]?.progress);
  const failure = useRegisterSyncStore((states) => states[profileId]?.failure);
  const uploadAction = useAction(() => uploadReceipts(dependencies, profileId), {
    successMessage: t('register.upload.done'),
  });
  const { remainingMs, monthRemainingMs } = getOfflineWindow(register, time);
  const progressText = progress && t('register.upload.progress', { ...progress });

  return (
    <Card>
      <Inline gap="md">
        <IconTile icon={progress ? 'upload-cloud' : 'wifi-off'} tone="warning" />
        <Stack gap="xxs" style={styles.titles}>
          <AppText variant="strong">
            {t(offlineSession ? 'register.upload.offline' : 'register.upload.noReply')}
          </AppText>
          <AppText variant="note" color="muted">
            {progressText ??
              (unsentCount > 0 ? t('register.upload.unsent', { count: unsentCount }) : t('register.upload.automatic'))}
          </AppText>
        </Stack>
      </Inline>
      {offlineSession && (
        <Stack gap="xs">
          <ValueRow label={t('register.upload.sessionLeft')} value={formatDuration(t, remainingMs)} />
          <ValueRow label={t('register.upload.monthLeft')} value={formatDuration(t, monthRemainingMs)} />
        </Stack>
      )}
      {failure && <Notice tone="danger" message={getErrorMessage(t, failure.error)} />}
      {progress ? (
        <ProgressBar label={t('register.upload.sending')} fraction={progress.signedCount / progress.receiptCount} />
      ) : (
        <Button
          isCompact
          variant="tinted"
          icon="upload-cloud"
          label={t('register.upload.send')}
          isLoading={uploadAction.isRunning}
          onPress={uploadAction.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});

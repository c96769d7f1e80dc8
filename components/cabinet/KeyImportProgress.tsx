import { useTranslation } from 'react-i18next';
import type { ImportProgress } from '@/services/signature/keyImport';
import { formatPercent } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  progress: ImportProgress;
  onCancel: () => void;
}

export function KeyImportProgress({ progress: { stage, fraction }, onCancel }: Props) {
  const { t } = useTranslation();
  const title = t(`cabinet.import.stages.${stage}`);

  return (
    <MessageCard icon="unlock" title={title} message={t('cabinet.import.progressMessage')}>
      <ProgressBar label={title} fraction={fraction} />
      <AppText variant="caption" color="muted" align="center">
        {formatPercent(Math.floor(fraction * 100))}
      </AppText>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </MessageCard>
  );
}

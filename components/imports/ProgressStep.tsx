import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';

interface Props {
  fileName: string;
  title: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({ fileName, title, fraction, onCancel }: Props) {
  const { t } = useTranslation();

  return (
    <Screen title={t('imports.title')} subtitle={fileName}>
      <MessageCard icon="file-text" title={title} message={t('imports.progress.hint')}>
        <ProgressBar fraction={fraction} label={title} />
        <AppText variant="strong" align="center">
          {formatPercent(Math.floor(fraction * 100))}
        </AppText>
      </MessageCard>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Screen>
  );
}

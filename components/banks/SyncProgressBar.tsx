import { useTranslation } from 'react-i18next';
import type { BankProvider } from '@/domain/banks/types';
import { useSyncText } from '@/hooks/banks/useSyncText';
import type { SyncProgress } from '@/services/banks/syncBankConnection';
import { capitalizeText, formatPercent } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';

interface Props {
  provider: BankProvider;
  progress: SyncProgress;
}

export function SyncProgressBar({ provider, progress }: Props) {
  const { t } = useTranslation();
  const { getTimeLeftText } = useSyncText();

  return (
    <Stack gap="sm">
      <Inline isSpread>
        <AppText>{capitalizeText(getTimeLeftText(progress))}</AppText>
        <AppText color="muted">{formatPercent(Math.floor(progress.fraction * 100))}</AppText>
      </Inline>
      <ProgressBar fraction={progress.fraction} label={t('banks.sync.running')} />
      <AppText variant="note" color="muted">
        {t(`banks.providers.${provider}.syncHint`)}
      </AppText>
    </Stack>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateRange } from '@/domain/dates';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDependencies } from '@/hooks/useDependencies';
import { useLanguage } from '@/hooks/useLanguage';
import { exportLedger, type LedgerFormat } from '@/services/insights/exportLedger';
import { Button } from '../ui/Button';
import { Inline } from '../ui/Inline';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  range: DateRange;
}

const BUTTONS = [
  { format: 'xlsx', icon: 'grid', variant: 'primary' },
  { format: 'pdf', icon: 'file-text', variant: 'tinted' },
] as const;

export function LedgerExportButtons({ range }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const language = useLanguage();
  const profileId = useActiveProfile().id;
  const [progress, setProgress] = useState<{ format: LedgerFormat; fraction: number }>();
  const { run: exportFile, isRunning } = useAction((format: LedgerFormat) => {
    const onProgress = (fraction: number) => setProgress({ format, fraction });
    return exportLedger(dependencies, { profileId, range, format, language, onProgress });
  });

  return (
    <>
      {isRunning && <ProgressBar label={t('insights.ledger.exporting')} fraction={progress?.fraction ?? 0} />}
      <Inline gap="md">
        {BUTTONS.map(({ format, icon, variant }) => {
          const label = t(`insights.ledger.formats.${format}`);
          return (
            <Button
              key={format}
              icon={icon}
              variant={variant}
              label={label}
              accessibilityLabel={t('insights.ledger.export', { formatName: label })}
              isLoading={isRunning && progress?.format === format}
              isDisabled={isRunning}
              onPress={() => exportFile(format)}
              style={styles.button}
            />
          );
        })}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});

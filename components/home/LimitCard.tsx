import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getLimitUsage } from '@/services/tax/getLimitUsage';
import { formatMoney, formatPercent } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { LimitNotice } from './LimitNotice';

interface Props {
  year: number;
}

const LEVEL_TONES = { normal: 'accent', warning: 'warning', exceeded: 'danger' } as const;

export function LimitCard({ year }: Props) {
  const { t } = useTranslation();
  const usage = useDataQuery(getLimitUsage, useActiveProfile().id, year);

  if (!usage) return null;
  const { usedMinor, limitMinor, group, level } = usage;
  const title = t('home.limit.title', { year });
  const usedPercent = Math.floor((usedMinor * 100) / limitMinor);
  return (
    <Section
      title={title}
      testID="limit-card"
      trailing={<Badge tone={LEVEL_TONES[level]} label={formatPercent(usedPercent)} />}
    >
      <Card>
        <Stack gap="xxs">
          <FittedText variant="figure">{formatMoney(usedMinor)}</FittedText>
          <AppText variant="note" color="muted">
            {t('home.limit.ofLimit', { limit: formatMoney(limitMinor), group })}
          </AppText>
        </Stack>
        <ProgressBar label={title} fraction={usedMinor / limitMinor} color={LEVEL_TONES[level]} />
        <LimitNotice usage={usage} />
      </Card>
    </Section>
  );
}

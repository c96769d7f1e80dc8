import { useTranslation } from 'react-i18next';
import { getKyivDate } from '@/domain/dates';
import type { KeyStatus } from '@/domain/signature/types';
import { formatNumericDate } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';
import { DetailField } from './DetailField';

interface Props {
  status: Exclude<KeyStatus, { state: 'absent' }>;
}

const BADGES = {
  valid: { tone: 'success', icon: 'check' },
  expiring: { tone: 'warning', icon: 'clock' },
  expired: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function KeyDetailsCard({ status }: Props) {
  const { t } = useTranslation();
  const state = status.isExpiringSoon ? 'expiring' : status.state;

  return (
    <Card>
      <Inline isSpread isWrapping>
        <IconTile icon="key" size="large" />
        <Badge {...BADGES[state]} label={t(`cabinet.key.states.${state}`)} />
      </Inline>
      <Stack gap="xxs">
        <AppText variant="header">{status.ownerName}</AppText>
        <AppText variant="note" color="muted">
          {t('cabinet.key.taxId', { taxId: status.ownerTaxId })}
        </AppText>
      </Stack>
      <Divider />
      <ValueRow label={t('cabinet.key.validFrom')} value={formatNumericDate(getKyivDate(status.validFrom))} />
      <ValueRow label={t('cabinet.key.validTo')} value={formatNumericDate(getKyivDate(status.validTo))} />
      <Divider />
      <DetailField label={t('cabinet.key.issuer')} value={status.issuerName} />
    </Card>
  );
}

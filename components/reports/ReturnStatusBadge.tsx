import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import type { FilingStatus } from '@/domain/filings/types';
import type { TaxReturn } from '@/services/filings/returns';
import { ObligationStatusBadge } from '../tax/ObligationStatusBadge';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Inline } from '../ui/Inline';

interface Props {
  taxReturn: TaxReturn;
}

const APPEARANCES: Record<FilingStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'edit-3', tone: 'neutral' },
  signed: { icon: 'help-circle', tone: 'warning' },
  sent: { icon: 'send', tone: 'accent' },
  accepted: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x-circle', tone: 'danger' },
};

/** The filing's status, beside the countdown while the return has yet to reach the tax service. */
export function ReturnStatusBadge({ taxReturn: { status, obligation } }: Props) {
  const { t } = useTranslation();
  const isDelivered = status === 'sent' || status === 'accepted';
  const isFiledElsewhere = !isDelivered && obligation?.status === 'paid';

  return (
    <Inline isWrapping gap="xs">
      {status && !isFiledElsewhere && <Badge label={t(`reports.status.${status}`)} {...APPEARANCES[status]} />}
      {obligation && !isDelivered && <ObligationStatusBadge obligation={obligation} />}
    </Inline>
  );
}

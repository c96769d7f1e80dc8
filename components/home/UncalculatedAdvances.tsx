import { useTranslation } from 'react-i18next';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { unmarkObligation } from '@/services/payments/corrections';
import { findCurrentAdvance, markAdvancePaid } from '@/services/payments/uncalculatedAdvances';
import { capitalizeText } from '@/utils/format';
import { CheckboxRow } from '../ui/CheckboxRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** This month's advances of groups 1-2 in a year without rules. */
export function UncalculatedAdvances() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { formatMonth } = useDateFormats();
  const { getDeadlineText } = useObligationText();
  const advance = useDataQuery(findCurrentAdvance, profileId);
  const changeMark = useAction((advanceId: string, isMarked: boolean) =>
    (isMarked ? markAdvancePaid : unmarkObligation)(dependencies, profileId, advanceId),
  );

  if (!advance) return null;
  const { id, status, windowStartDate } = advance;
  const labels = {
    title: t('tax.titleWithPeriod', { title: t('reminders.advances'), period: formatMonth(windowStartDate) }),
    subtitle: capitalizeText(t(`home.advances.${status}`, { deadline: getDeadlineText(advance) })),
  };
  return (
    <RowGroup>
      {status === 'paid' ? (
        <ListRow {...labels} leading={<IconTile icon="check" tone="success" />} />
      ) : (
        <CheckboxRow {...labels} value={status === 'marked'} onChange={(isMarked) => changeMark.run(id, isMarked)} />
      )}
    </RowGroup>
  );
}

import { useTranslation } from 'react-i18next';
import type { UncalculatedAdvance } from '@/domain/payments/uncalculatedAdvances';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { useToday } from '@/hooks/useToday';
import { unmarkObligation } from '@/services/payments/corrections';
import { listCurrentAdvances, markAdvancePaid } from '@/services/payments/uncalculatedAdvances';
import { capitalizeText } from '@/utils/format';
import { CheckboxRow } from '../ui/CheckboxRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** The current advances of groups 1-2 in a year without rules. */
export function UncalculatedAdvances() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const { formatMonth } = useDateFormats();
  const { getDeadlineText } = useObligationText();
  const today = useToday();
  const advances = useDataQuery(listCurrentAdvances, profileId);
  const changeMark = useAction((advanceId: string, isMarked: boolean) =>
    (isMarked ? markAdvancePaid : unmarkObligation)(dependencies, profileId, advanceId),
  );

  function renderAdvance(advance: UncalculatedAdvance) {
    const { id, status, windowStartDate, dueDate } = advance;
    const textKey = status === 'due' && dueDate < today ? 'late' : status;
    const labels = {
      title: t('tax.titleWithPeriod', { title: t('reminders.advances'), period: formatMonth(windowStartDate) }),
      subtitle: capitalizeText(t(`home.advances.${textKey}`, { deadline: getDeadlineText(advance) })),
    };
    if (status === 'paid') return <ListRow key={id} {...labels} leading={<IconTile icon="check" tone="success" />} />;
    return (
      <CheckboxRow
        key={id}
        {...labels}
        value={status === 'marked'}
        onChange={(isMarked) => changeMark.run(id, isMarked)}
      />
    );
  }

  return advances.length > 0 ? <RowGroup>{advances.map(renderAdvance)}</RowGroup> : null;
}

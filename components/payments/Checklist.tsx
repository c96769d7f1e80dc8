import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getChecklistPreview } from '@/domain/payments/checklist';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getChecklist } from '@/services/payments/getChecklist';
import { hasUnlistedTasks } from '@/services/payments/hasUnlistedTasks';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ChecklistRow } from './ChecklistRow';
import { MarkOverdueNotice } from './MarkOverdueNotice';

/** Home's «Що зробити» section. It is absent until the profile has a source of transactions. */
export function Checklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const checklist = useDataQuery(getChecklist, profileId);
  const hasOtherTasks = useDataQuery(hasUnlistedTasks, profileId);
  if (!checklist) return null;

  const { openItems, unverifiedItems, doneItems, hiddenOpenCount } = getChecklistPreview(checklist);
  return (
    <Section title={t('payments.checklist.title')} testID="checklist">
      <MarkOverdueNotice obligations={checklist.open} />
      <RowGroup>
        {openItems.length === 0 && !hasOtherTasks && (
          <ListRow leading={<IconTile icon="sun" tone="success" />} title={t('payments.checklist.emptyGroups.open')} />
        )}
        {[...openItems, ...unverifiedItems, ...doneItems].map((obligation) => (
          <ChecklistRow key={obligation.id} obligation={obligation} />
        ))}
        <ListRow
          title={t('payments.checklist.showAll')}
          titleColor="accentText"
          subtitle={hiddenOpenCount > 0 ? t('payments.checklist.hiddenOpen', { count: hiddenOpenCount }) : undefined}
          onPress={() => navigation.navigate('Checklist')}
        />
      </RowGroup>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistRow } from '@/components/payments/ChecklistRow';
import { MarkOverdueNotice } from '@/components/payments/MarkOverdueNotice';
import { ChipBar } from '@/components/ui/ChipBar';
import { MessageCard } from '@/components/ui/MessageCard';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import type { Checklist } from '@/domain/payments/checklist';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getChecklist } from '@/services/payments/getChecklist';

const GROUP_NAMES: (keyof Checklist)[] = ['open', 'upcoming', 'done', 'uncovered'];

export function ChecklistScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checklist = useDataQuery(getChecklist, useActiveProfile().id);
  const [groupName, setGroupName] = useState<keyof Checklist>('open');
  const obligations = checklist?.[groupName] ?? [];

  return (
    <Screen title={t('payments.checklist.title')} testID="checklist-screen">
      <ChipBar
        options={GROUP_NAMES.map((value) => ({ value, label: t(`payments.checklist.groups.${value}`) }))}
        value={groupName}
        onChange={setGroupName}
      />
      {groupName === 'uncovered' && obligations.length > 0 && (
        <Notice
          message={t('payments.checklist.uncoveredHint')}
          action={{ label: t('payments.checklist.addStatement'), onPress: () => navigation.navigate('Banks') }}
        />
      )}
      <MarkOverdueNotice obligations={obligations} status="uncovered" />
      {obligations.length === 0 ? (
        <MessageCard icon="check-square" title={t(`payments.checklist.emptyGroups.${groupName}`)} />
      ) : (
        <RowGroup>
          {obligations.map((obligation) => (
            <ChecklistRow key={obligation.id} obligation={obligation} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

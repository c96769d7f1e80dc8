import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listStatementSources, NEW_ACCOUNT } from '@/services/imports/planImport';
import type { ImportPreview } from '@/services/imports/previewImport';
import { ListRow } from '../ui/ListRow';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  preview: ImportPreview;
  onChange: (accountChoice: string) => void;
}

export function AccountRow({ preview: { sources, chosenSource }, onChange }: Props) {
  const { t } = useTranslation();
  const storedSources = useDataQuery(listStatementSources, useActiveProfile().id);
  const candidates = storedSources.filter(({ currency }) => currency === chosenSource?.currency);

  if (candidates.length === 0) {
    return (
      <ListRow
        title={t('imports.account.title')}
        titleColor="muted"
        value={sources.map(({ name, iban }) => (iban ? name : t('imports.account.new'))).join('\n')}
      />
    );
  }
  return (
    <ChoiceRow
      title={t('imports.account.title')}
      subtitle={t('imports.account.unnamed')}
      options={[
        ...candidates.map(({ id, name, iban }) => ({ value: id, label: name, description: iban ?? undefined })),
        { value: NEW_ACCOUNT, label: t('imports.account.new') },
      ]}
      value={candidates.find(({ id }) => id === chosenSource?.id)?.id ?? NEW_ACCOUNT}
      onChange={onChange}
    />
  );
}

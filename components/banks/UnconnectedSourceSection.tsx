import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listUnconnectedSources } from '@/services/banks/listSources';
import { formatDateRange } from '@/utils/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function UnconnectedSourceSection() {
  const { t } = useTranslation();
  const sources = useDataQuery(listUnconnectedSources, useActiveProfile().id);
  if (sources.length === 0) return null;

  return (
    <Section title={t('banks.unconnected')} variant="label">
      <RowGroup>
        {sources.map(({ id, name, coveredRange }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={coveredRange ? formatDateRange(coveredRange) : t('banks.accounts.noStatement')}
            leading={<IconTile icon="file-text" tone="neutral" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { hasSources } from '@/services/profiles/hasSources';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function FirstStatementCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useDataQuery(hasSources, useActiveProfile().id)) return null;
  return (
    <Section title={t('home.start.title')} description={t('home.start.message')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="link" />}
          title={t('home.start.connectBank')}
          onPress={() => navigation.navigate('Banks')}
        />
        <ListRow
          leading={<IconTile icon="upload" />}
          title={t('home.start.importFile')}
          onPress={() => navigation.navigate('ImportFile')}
        />
        <ListRow
          leading={<IconTile icon="edit-3" />}
          title={t('home.start.addCash')}
          onPress={() => navigation.navigate('ManualEntry', { klass: 'income' })}
        />
      </RowGroup>
    </Section>
  );
}

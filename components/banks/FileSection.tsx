import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function FileSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('banks.files.section')} variant="label">
      <RowGroup>
        <ListRow
          title={t('banks.files.import')}
          subtitle={t('banks.files.importHint')}
          leading={<IconTile icon="upload" />}
          onPress={() => navigation.navigate('ImportFile')}
        />
        <ListRow
          title={t('banks.files.history')}
          leading={<IconTile icon="clock" tone="neutral" />}
          onPress={() => navigation.navigate('ImportHistory')}
        />
      </RowGroup>
    </Section>
  );
}

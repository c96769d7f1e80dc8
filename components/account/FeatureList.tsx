import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { PAID_FEATURE_ICONS, type PaidFeature } from './paidFeatures';

interface Props {
  features: readonly PaidFeature[];
}

export function FeatureList({ features }: Props) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {features.map((feature) => (
        <ListRow
          key={feature}
          leading={<IconTile icon={PAID_FEATURE_ICONS[feature]} />}
          title={t(`account.features.${feature}.title`)}
          subtitle={t(`account.features.${feature}.note`)}
        />
      ))}
    </RowGroup>
  );
}

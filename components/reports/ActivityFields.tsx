import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FilingDetails } from '@/domain/filings/detailsForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';

interface Props {
  control: Control<FilingDetails>;
}

export function ActivityFields({ control }: Props) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'activities' });

  return (
    <Section title={t('reports.details.activities')} description={t('reports.details.activitiesHint')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormField
            control={control}
            name={`activities.${index}.code`}
            label={t(index === 0 ? 'reports.details.mainActivityCode' : 'reports.details.activityCode')}
            placeholder="00.00"
            keyboardType="decimal-pad"
            trailing={
              fields.length > 1 && (
                <IconButton
                  variant="plain"
                  icon="trash-2"
                  label={t('reports.details.removeActivity')}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <FormField
            control={control}
            name={`activities.${index}.name`}
            label={t('reports.details.activityName')}
            multiline
          />
        </Card>
      ))}
      <Button
        variant="tinted"
        icon="plus"
        label={t('reports.details.addActivity')}
        onPress={() => append({ code: '', name: '' })}
      />
    </Section>
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyFileForm } from '@/hooks/cabinet/useKeyFileForm';
import { getErrorMessage } from '@/utils/errorMessages';
import { Card } from '../ui/Card';
import { FieldFrame, fieldStyles } from '../ui/FieldFrame';
import { FormField } from '../ui/FormField';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

interface Props {
  form: KeyFileForm;
}

export function KeyFileFields({ form: { control, fileError, chooseFile, submitForm } }: Props) {
  const { t } = useTranslation();
  const {
    field: { value: file },
    fieldState,
  } = useController({ control, name: 'file' });
  const refusalMessage = fileError && getErrorMessage(t, fileError);
  const errorMessage = refusalMessage ?? (fieldState.error && t('cabinet.errors.fileRequired'));

  return (
    <>
      <FieldFrame label={t('cabinet.import.file')} errorMessage={errorMessage}>
        <Card isPadded={false} style={errorMessage !== undefined && fieldStyles.invalid}>
          <ListRow
            leading={<IconTile icon={file ? 'file' : 'upload'} />}
            title={file?.name ?? t('cabinet.import.chooseFile')}
            subtitle={t(file ? 'cabinet.import.changeFile' : 'cabinet.import.formats')}
            onPress={chooseFile}
          />
        </Card>
      </FieldFrame>
      <FormField
        isSecret
        control={control}
        name="password"
        label={t('cabinet.import.password')}
        hint={t('cabinet.import.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Notice icon="lock" message={t('cabinet.import.privacy')} />
    </>
  );
}

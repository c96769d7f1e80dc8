import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';
import { useStoreName } from '@/hooks/account/useStoreName';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { deleteAccount, signOut } from '@/services/account/signIn';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { formatEmail } from './formatEmail';

interface Props {
  email: string;
}

export function SignedInRows({ email }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const store = useStoreName();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete'>();
  const signOutAction = useAction(() => signOut(dependencies));
  const deleteAction = useAction(() => deleteAccount(dependencies), { successMessage: t('account.user.deleted') });
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="user" size="medium" />}
          title={t('account.user.signedIn')}
          subtitle={formatEmail(email)}
        />
        <ListRow
          leading={<IconTile icon="log-out" size="medium" tone="neutral" />}
          title={t('account.user.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          leading={<IconTile icon="trash-2" size="medium" tone="danger" />}
          title={t('account.user.delete')}
          titleColor="danger"
          trailing={deleteAction.isRunning ? <ActivityIndicator color={colors.danger} /> : undefined}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.user.signOutTitle')}
          message={t('account.user.signOutMessage')}
          confirmLabel={t('account.user.signOut')}
          onConfirm={signOutAction.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('account.user.deleteTitle')}
          message={t('account.user.deleteMessage', { store })}
          confirmLabel={t('account.user.deleteConfirm')}
          onConfirm={deleteAction.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { KeyStatus } from '@/domain/signature/types';
import { Notice } from '../ui/Notice';

type KeyProblem = 'absent' | 'expired' | 'signingOnly';

interface Props {
  problem: KeyProblem;
}

/** Undefined when the key can file a return. */
export function getKeyProblem(keyStatus: KeyStatus): KeyProblem | undefined {
  if (keyStatus.state !== 'valid') return keyStatus.state;
  return keyStatus.canFile ? undefined : 'signingOnly';
}

export function KeyNotice({ problem }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      tone="accent"
      icon="key"
      message={t(`reports.filing.key.${problem}`)}
      action={{
        label: t(problem === 'absent' ? 'reports.filing.key.action' : 'cabinet.key.replace'),
        onPress: () => navigation.navigate('SignatureKey'),
      }}
    />
  );
}

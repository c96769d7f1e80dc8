import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { sendToPrinter, shareAsPdf, type Printout } from '@/services/register/printouts';
import { IconButton } from '../ui/IconButton';

interface Props {
  printout: Printout;
}

/** The header buttons of a receipt or report. */
export function PrintoutActions({ printout }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const printAction = useAction(() => sendToPrinter(dependencies, printout));
  const shareAction = useAction(() => shareAsPdf(dependencies, printout));

  return (
    <>
      <IconButton
        icon="printer"
        label={t('register.print')}
        isDisabled={printAction.isRunning}
        onPress={printAction.run}
      />
      <IconButton
        icon="share-2"
        label={t('register.share')}
        isDisabled={shareAction.isRunning}
        onPress={shareAction.run}
      />
    </>
  );
}

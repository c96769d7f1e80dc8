import { useTranslation } from 'react-i18next';
import { scaleSize } from '@/constants/theme';
import type { Printout } from '@/services/register/printouts';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { QrCode } from '../ui/QrCode';
import { Stack } from '../ui/Stack';
import { PrintoutLines } from './PrintoutLines';

interface Props {
  printout: Printout;
}

const QR_CODE_SIZE = scaleSize(200);

export function PrintoutCard({ printout: { sections, verificationUrl, footer } }: Props) {
  const { t } = useTranslation();

  return (
    <Card testID="printout">
      {sections.map((lines, index) => (
        <Stack key={index}>
          <PrintoutLines lines={lines} />
          <Divider />
        </Stack>
      ))}
      {verificationUrl ? (
        <QrCode value={verificationUrl} size={QR_CODE_SIZE} label={t('register.receipt.qrCode')} />
      ) : null}
      <PrintoutLines lines={footer} />
    </Card>
  );
}

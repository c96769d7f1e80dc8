import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scaleSize } from '@/constants/theme';
import { buildQrLink, getQrLayout, QR_FORMATS, type PaymentOrder, type QrFormat } from '@/domain/payments/nbuQr';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QrCode } from '../ui/QrCode';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';
import { HryvniaSign } from './HryvniaSign';

interface Props {
  order: PaymentOrder;
}

const QR_SIZE = scaleSize(236);

export function PaymentQrCard({ order }: Props) {
  const { t } = useTranslation();
  const [format, setFormat] = useState<QrFormat>('003');
  const link = buildQrLink(order, format);
  const { errorCorrectionLevel, signDiameter } = useMemo(() => getQrLayout(link), [link]);

  return (
    <Card>
      <Stack gap="sm">
        <QrCode
          value={link}
          size={QR_SIZE}
          label={t('payments.qr.label')}
          errorCorrectionLevel={errorCorrectionLevel}
          renderOverlay={(moduleSize) => <HryvniaSign diameter={signDiameter} moduleSize={moduleSize} />}
        />
        <AppText variant="note" color="muted" align="center">
          {t('payments.qr.hint')}
        </AppText>
        <SegmentedControl
          label={t('payments.qr.format')}
          options={QR_FORMATS.map((value) => ({ value, label: t('payments.qr.formatName', { format: value }) }))}
          value={format}
          onChange={setFormat}
        />
      </Stack>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getSaleRestriction, getShiftEndTime } from '@/domain/register/timeLimits';
import type { CashRegister } from '@/domain/register/types';
import { useServerTime } from '@/hooks/register/useServerTime';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { getShiftReport } from '@/services/register/queries';
import { closeShift } from '@/services/register/shifts';
import { hasUnsentDocuments } from '@/services/register/syncRegister';
import { publishUploadProgress } from '@/store/registerSyncStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ShortcutBar } from '../ui/ShortcutBar';
import { CloseShiftButton } from './CloseShiftButton';
import { RECEIPT_ICONS, ReceiptRow } from './ReceiptRow';
import { ShiftHero } from './ShiftHero';
import { UploadCard } from './UploadCard';

interface Props {
  register: CashRegister;
  shiftId: string;
}

const RECENT_RECEIPT_COUNT = 5;

export function OpenShiftPanel({ register, shiftId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const report = useDataQuery(getShiftReport, shiftId);
  const isUploadDue = useDataQuery(hasUnsentDocuments, register.profileId);
  const time = useServerTime(register);

  const closeAction = useAction(async () => {
    await publishUploadProgress(register.profileId, (onProgress) => closeShift(dependencies, shiftId, onProgress));
    dependencies.haptics.signalSuccess();
    navigation.navigate('ShiftReport', { shiftId });
  });
  const closeProps = { report, isLoading: closeAction.isRunning, onConfirm: closeAction.run };
  // A normal closing passes through the states that an interrupted one is warned about.
  const restriction = closeAction.isRunning ? undefined : getSaleRestriction(register, report.shift, time);
  const showsUpload = register.offlineSession !== null || (isUploadDue && !closeAction.isRunning);
  const canSell = !restriction && !closeAction.isRunning;
  const isExpired = time >= getShiftEndTime(report.shift);
  const cashShortcuts = (['deposit', 'withdrawal'] as const).map((kind) => ({
    icon: RECEIPT_ICONS[kind],
    label: t(`register.cash.${kind}.shortcut`),
    isDisabled: !canSell,
    onPress: () => navigation.navigate('CashMovement', { kind, shiftId }),
  }));

  return (
    <>
      {restriction && (
        <Notice tone="danger" title={t('register.shift.salesStopped')} message={t(`register.errors.${restriction}`)} />
      )}
      <ShiftHero report={report} time={time}>
        {isExpired ? (
          <CloseShiftButton {...closeProps} variant="primary" />
        ) : (
          <Button
            icon="plus"
            isDisabled={!canSell}
            label={t('register.sale.title')}
            onPress={() => navigation.navigate('NewReceipt')}
          />
        )}
      </ShiftHero>
      {showsUpload && <UploadCard register={register} time={time} />}
      <ShortcutBar
        shortcuts={[
          ...cashShortcuts,
          {
            icon: 'bar-chart-2',
            label: t('register.report.x'),
            onPress: () => navigation.navigate('ShiftReport', { shiftId }),
          },
          {
            icon: 'list',
            label: t('register.history.allReceipts'),
            onPress: () => navigation.navigate('ShiftReceipts', { shiftId }),
          },
        ]}
      />
      {report.receipts.length > 0 && (
        <Section title={t('register.history.recentReceipts')}>
          <RowGroup>
            {report.receipts.slice(0, RECENT_RECEIPT_COUNT).map((receipt) => (
              <ReceiptRow key={receipt.id} receipt={receipt} />
            ))}
          </RowGroup>
        </Section>
      )}
      {!isExpired && <CloseShiftButton {...closeProps} variant="secondary" />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutstanding } from '@/domain/payments/checklist';
import type { Obligation } from '@/domain/payments/types';
import { isTaxKind } from '@/domain/tax/kinds';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { HowCalculatedRow } from './HowCalculatedRow';
import { LinkPaymentSheet } from './LinkPaymentSheet';
import { MarkSheet } from './MarkSheet';
import { PossiblePaymentNotice } from './PossiblePaymentNotice';

interface Props {
  obligation: Obligation;
}

export function SettlementActions({ obligation }: Props) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'link' | 'mark'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isPayment = isTaxKind(obligation.kind);
  const markKey = isPayment ? 'markPaid' : 'markFiled';

  return (
    <>
      <PossiblePaymentNotice obligation={obligation} onReview={() => setOpenSheet('link')} />
      <RowGroup>
        {isPayment && obligation.status !== 'paid' && (
          <ListRow
            leading={<IconTile icon="link" size="medium" />}
            title={t('payments.link.title')}
            subtitle={t('payments.link.subtitle')}
            onPress={() => setOpenSheet('link')}
          />
        )}
        {isOutstanding(obligation) && (
          <ListRow
            leading={<IconTile icon="check-square" size="medium" />}
            title={t(`payments.${markKey}.title`)}
            subtitle={t(`payments.${markKey}.subtitle`)}
            onPress={() => setOpenSheet('mark')}
          />
        )}
        <HowCalculatedRow obligationId={obligation.id} />
      </RowGroup>
      {openSheet === 'link' && <LinkPaymentSheet obligation={obligation} onClose={closeSheet} />}
      {openSheet === 'mark' && <MarkSheet obligation={obligation} onClose={closeSheet} />}
    </>
  );
}

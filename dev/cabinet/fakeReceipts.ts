import { encodeUtf8 } from '@/domain/bytes';
import { formatKyivTime } from '@/domain/dates';
import { encodeXml, writeXml, type XmlElement } from '@/domain/xml';
import type { StoredFiling } from './serverState';

export interface FakeReceipt {
  number: 1 | 2;
  formCode: string;
  bytes: Uint8Array;
}

const NIL = { '@xsi:nil': 'true' };

export const formatReceivedTime = (filing: StoredFiling, pattern: string) =>
  formatKyivTime(filing.receivedTime, pattern);

export const getRegistrationNumber = (filing: StoredFiling) => `9${filing.id.slice(-9)}`;

function buildDocument(filing: StoredFiling, formCode: string, result: XmlElement): XmlElement {
  return {
    DECLAR: {
      '@xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      DECLARHEAD: { TIN: filing.taxId, C_DOC: formCode.slice(0, 3), C_DOC_SUB: formCode.slice(3, 6), LINKED_DOCS: NIL },
      DECLARBODY: {
        HDOCKOD: filing.formCode,
        HFILENAME: filing.fileName.toUpperCase(),
        HDATE: formatReceivedTime(filing, 'ddMMyyyy'),
        HTIME: formatReceivedTime(filing, 'HH:mm:ss'),
        HNUMREG: NIL,
        ...result,
      },
    },
  };
}

/** The receipts issued so far. As on the real service, the two differ in encoding. */
export function listReceipts(filing: StoredFiling): FakeReceipt[] {
  const delivery = buildDocument(filing, 'F1499102', { HRESULT: 'ДОКУМЕНТ ЗБЕРЕЖЕНО НА ЦЕНТРАЛЬНОМУ РІВНІ' });
  const firstReceipt: FakeReceipt = {
    number: 1,
    formCode: 'F1499102',
    bytes: encodeUtf8(`<?xml version="1.0" encoding="UTF-8"?>${writeXml(delivery)}`),
  };
  if (filing.remainingPollCount >= 0) return [firstReceipt];

  const result = filing.isAccepted
    ? { HRESULT: 'Прийнято пакет.', HNUMREG: getRegistrationNumber(filing) }
    : { HRESULT: 'Пакет не прийнято.', T1RXXXXG1S: { '@ROWNUM': 1, '#text': filing.rejectionReason } };
  return [
    firstReceipt,
    { number: 2, formCode: 'J1499202', bytes: encodeXml(buildDocument(filing, 'J1499202', result)) },
  ];
}

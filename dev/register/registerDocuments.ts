import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { encodeBase64 } from '@/domain/bytes';
import { getKyivDate } from '@/domain/dates';
import { toDecimalString } from '@/domain/money';
import { calculateControlNumber, hashDocument } from '@/domain/register/offlineNumbers';
import { addCounters, type ParsedDocument } from './parseDocument';
import { assertRule } from './rejection';
import type { DocumentRecord, ServerRegister, ServerState } from './serverState';
import { assertRegisterAccess, type Cashier } from './taxObjects';

const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;
const MAX_PACKAGE_DOCUMENT_COUNT = 100;
const ONLINE_NUMBER_BASE = 9_000_000_000;

interface ReceivedDocument extends ParsedDocument {
  cashier: Cashier;
  xml: Uint8Array;
  signedBytes: Uint8Array;
}

function applyToShift(
  register: ServerRegister,
  { kind, header, time, counters }: ParsedDocument,
  fiscalNo: string,
): void {
  const { shift } = register;
  if (kind === 'offlineBegin' || kind === 'offlineEnd') {
    return assertRule(header.OFFLINE && !header.TESTING, 'DocumentValidationError', 'Некоректні ознаки документа');
  }
  if (kind === 'openShift') {
    assertRule(!shift, 'ShiftAlreadyOpened', 'Зміну вже відкрито');
    register.shift = { openingFiscalNo: fiscalNo, openTime: time, isTest: header.TESTING, zNumber: null, counters: {} };
    return;
  }
  assertRule(shift, 'ShiftNotOpened', 'Зміну не відкрито');
  assertRule(header.TESTING === shift.isTest, 'DocumentValidationError', 'Тестові й фіскальні документи в одній зміні');
  if (kind === 'closeShift') {
    assertRule(shift.zNumber, 'LastDocumentMustBeZRep', 'Останнім документом має бути Z-звіт');
    register.shift = null;
    return;
  }
  assertRule(!shift.zNumber, 'ZRepAlreadyRegistered', 'Z-звіт уже зареєстровано');
  if (kind === 'zReport') {
    const differences = Object.keys(addCounters(shift.counters, counters, -1));
    assertRule(differences.length === 0, 'DocumentValidationError', 'Z-звіт не відповідає підсумкам зміни');
    shift.zNumber = fiscalNo;
  } else {
    shift.counters = addCounters(shift.counters, counters);
  }
}

function applyDocument(register: ServerRegister, document: ReceivedDocument, fiscalNo: string): DocumentRecord {
  const { kind, header, time, counters, cashier, xml } = document;
  const localNumber = register.nextLocalNumber;
  assertRegisterAccess(cashier, header.CASHREGISTERNUM);
  assertRule(header.TIN === cashier.taxId, 'InvalidTin', 'Некоректний податковий номер');
  assertRule(
    header.ORDERNUM === localNumber,
    'CheckLocalNumberInvalid',
    `Номер документа повинен дорівнювати ${localNumber}`,
  );
  applyToShift(register, document, fiscalNo);
  Object.assign(register, { nextLocalNumber: localNumber + 1, lastDocumentTime: time, endedSession: null });
  const xmlBase64 = encodeBase64(xml);
  return { kind, localNumber, fiscalNo, time, isTest: header.TESTING, isRevoked: false, counters, xmlBase64 };
}

export function registerOnlineDocument(state: ServerState, document: ReceivedDocument, now: Date) {
  const register = state.readRegister(document.header.CASHREGISTERNUM);
  const record = applyDocument(register, document, String(ONLINE_NUMBER_BASE + register.nextLocalNumber));
  const isOnline = register.session.startTime === null && !document.header.OFFLINE;
  assertRule(isOnline, 'DocumentValidationError', 'ПРРО перебуває в режимі офлайн');
  const skewMs = Math.abs(document.time - now.getTime());
  assertRule(skewMs <= MAX_CLOCK_SKEW_MS, 'DocumentValidationError', 'Час документа відрізняється від часу сервера');
  state.saveRegister(register, [record]);
  return { register, record };
}

function assertPackageRule(condition: unknown, description: string): asserts condition {
  assertRule(condition, 'PackageValidationError', description);
}

function verifyOfflineNumber({ session, lastDocumentTime }: ServerRegister, document: ReceivedDocument): string {
  const { kind, header, time, totalMinor } = document;
  const { ORDERDATE, ORDERTIME, ORDERNUM, CASHREGISTERNUM, CASHDESKNUM, PREVDOCHASH } = header;
  const sum = totalMinor === undefined ? undefined : toDecimalString(totalMinor);
  const fields = [session.seed, ORDERDATE, ORDERTIME, ORDERNUM, CASHREGISTERNUM, CASHDESKNUM, sum, PREVDOCHASH];
  const fiscalNo = `${session.id}.${session.nextIndex}.${calculateControlNumber(fields)}`;
  const isChained = session.nextIndex <= 2 ? !PREVDOCHASH : session.previousHashes.includes(PREVDOCHASH ?? '');

  assertPackageRule(
    header.OFFLINE && header.ORDERTAXNUM === fiscalNo,
    `Некоректний фіскальний номер документа ${ORDERNUM}`,
  );
  assertPackageRule((kind === 'offlineBegin') === (session.nextIndex === 1), 'Некоректний початок офлайн-сесії');
  assertPackageRule(isChained, `Некоректний геш у документі ${ORDERNUM}`);
  assertPackageRule(kind === 'offlineBegin' || time >= lastDocumentTime, `Некоректний час документа ${ORDERNUM}`);
  return fiscalNo;
}

function revokeLastDocument(state: ServerState, register: ServerRegister): DocumentRecord {
  const record = state.readDocument(register.fiscalNumber, register.nextLocalNumber - 1);
  const isFinancial = record && ['sale', 'refund', 'deposit', 'withdrawal'].includes(record.kind);
  assertPackageRule(isFinancial && register.shift, 'Останній документ не можна відкликати');
  register.shift.counters = addCounters(register.shift.counters, record.counters, -1);
  return { ...record, isRevoked: true };
}

/** Offline time counts from the begin document to the last financial one. */
function countOfflineTime(register: ServerRegister, { kind, time }: ParsedDocument, enforcesLimits: boolean): void {
  const { session, offlineMsByMonth, lastDocumentTime } = register;
  if (session.startTime === null || kind === 'offlineEnd') return;
  const month = getKyivDate(new Date(time)).slice(0, 7);
  offlineMsByMonth[month] = (offlineMsByMonth[month] ?? 0) + time - lastDocumentTime;
  const isWithinLimits =
    time - session.startTime <= 36 * millisecondsInHour && offlineMsByMonth[month] <= 168 * millisecondsInHour;
  assertPackageRule(isWithinLimits || !enforcesLimits, 'Перевищено тривалість роботи офлайн');
}

function advanceSession(register: ServerRegister, { kind, time, xml, signedBytes }: ReceivedDocument): void {
  const { session } = register;
  if (kind === 'offlineEnd') {
    register.endedSession = session;
    register.session = {
      id: session.id + 1,
      seed: session.seed + 271_828,
      nextIndex: 1,
      startTime: null,
      previousHashes: [],
    };
    return;
  }
  session.nextIndex += 1;
  session.startTime ??= time;
  session.previousHashes = [hashDocument(xml), hashDocument(signedBytes)];
}

/** Registers all of the documents or none. */
export function registerPackage(state: ServerState, documents: readonly ReceivedDocument[]): ServerRegister {
  assertPackageRule(
    documents.length > 0 && documents.length <= MAX_PACKAGE_DOCUMENT_COUNT,
    'Некоректний розмір пакета',
  );
  const { acceptsNumberGap, enforcesOfflineLimits } = state.getSwitches();
  const register = state.readRegister(documents[0].header.CASHREGISTERNUM);
  const records: DocumentRecord[] = [];

  for (const document of documents) {
    const { kind, header } = document;
    const fiscalNo = verifyOfflineNumber(register, document);
    if (header.REVOKELASTONLINEDOC) records.push(revokeLastDocument(state, register));
    else if (acceptsNumberGap && kind === 'offlineBegin' && header.ORDERNUM === register.nextLocalNumber + 1) {
      register.nextLocalNumber += 1;
    }
    countOfflineTime(register, document, enforcesOfflineLimits);
    records.push(applyDocument(register, document, fiscalNo));
    advanceSession(register, document);
  }
  state.saveRegister(register, records);
  return register;
}

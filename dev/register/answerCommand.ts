import { millisecondsInMinute } from 'date-fns/constants';
import { getKyivDate } from '@/domain/dates';
import { assertRule, Rejection } from './rejection';
import type { Counters, DocumentRecord, ServerRegister, ServerState } from './serverState';
import { assertRegisterAccess, listTaxObjects, type Cashier } from './taxObjects';

export type Command = Record<string, string | number | undefined>;

interface CommandContext {
  state: ServerState;
  now: Date;
  /** Undefined for an unsigned command. */
  cashier?: Cashier;
  isVatPayer(taxId: string): boolean;
}

export function getOfflineFields(state: ServerState, { session }: ServerRegister) {
  return state.getSwitches().barsOfflineWork
    ? { OfflineSessionId: null, OfflineSeed: null }
    : { OfflineSessionId: session.id, OfflineSeed: session.seed };
}

/** In the order of registration. */
export function listDocuments(state: ServerState, fiscalNumber: string): DocumentRecord[] {
  const documentCount = state.readRegister(fiscalNumber).nextLocalNumber - 1;
  return Array.from({ length: documentCount }, (_, index) => state.readDocument(fiscalNumber, index + 1) ?? []).flat();
}

function describeTurnover(counters: Counters, kind: 'sale' | 'refund') {
  const getAmount = (name: string) => (counters[`${kind}.${name}`] ?? 0) / 100;
  const listNameParts = (group: string) =>
    Object.keys(counters)
      .filter((name) => name.startsWith(`${kind}.${group}.`))
      .sort()
      .map((name) => name.split('.').slice(2));

  if (!counters[`${kind}.count`]) return null;
  return {
    Sum: getAmount('sum'),
    RndSum: getAmount('rounding'),
    OrdersCount: counters[`${kind}.count`],
    PayForm: listNameParts('pay').map(([code]) => ({
      PayFormCode: Number(code),
      PayFormName: code === '0' ? 'ГОТІВКА' : 'КАРТКА',
      Sum: getAmount(`pay.${code}`),
    })),
    Tax: listNameParts('turnover').map(([letter, percent]) => ({
      Type: 0,
      Name: 'ПДВ',
      Letter: letter,
      Prc: Number(percent),
      Turnover: getAmount(`turnover.${letter}.${percent}`),
      Sum: getAmount(`vat.${letter}.${percent}`),
    })),
  };
}

function describeShift({ shift }: ServerRegister) {
  return { ShiftState: shift ? 1 : 0, ZRepPresent: Boolean(shift?.zNumber), Testing: Boolean(shift?.isTest) };
}

function describeTotals(register: ServerRegister) {
  if (!register.shift) return describeShift(register);
  const { openTime, zNumber, counters } = register.shift;
  return {
    ...describeShift(register),
    Opened: new Date(openTime).toISOString(),
    ZRepFiscalNum: zNumber,
    Totals: {
      Real: describeTurnover(counters, 'sale'),
      Ret: describeTurnover(counters, 'refund'),
      ServiceInput: (counters.deposit ?? 0) / 100,
      ServiceOutput: (counters.withdrawal ?? 0) / 100,
    },
  };
}

function rollBackSessionEnd(state: ServerState, register: ServerRegister, command: Command): boolean {
  const session = register.endedSession;
  const isNamed = session?.id === Number(command.OfflineSessionId) && session.seed === Number(command.OfflineSeed);
  if (!isNamed || !state.getSwitches().rollsBackSessionEnd) return false;
  const nextLocalNumber = register.nextLocalNumber - 1;
  const lastDocumentTime = state.readDocument(register.fiscalNumber, nextLocalNumber - 1)?.time;
  state.saveRegister(Object.assign(register, { session, endedSession: null, nextLocalNumber, lastDocumentTime }), []);
  return true;
}

function describeState({ state, now }: CommandContext, register: ServerRegister, command: Command) {
  const isRolledBack = rollBackSessionEnd(state, register, command);
  const monthOfflineMs = register.offlineMsByMonth[getKyivDate(now).slice(0, 7)] ?? 0;
  return {
    ...describeShift(register),
    ...getOfflineFields(state, register),
    OpenShiftFiscalNum: register.shift?.openingFiscalNo ?? null,
    NextLocalNum: register.nextLocalNumber,
    OfflineNextLocalNum: state.getSwitches().barsOfflineWork ? null : register.session.nextIndex,
    OfflineSessionsMonthlyDuration: Math.floor(monthOfflineMs / millisecondsInMinute),
    OfflineSessionRolledBack: isRolledBack,
  };
}

function describeDocumentData(state: ServerState, { Command, RegistrarNumFiscal, NumFiscal }: Command) {
  const record = listDocuments(state, String(RegistrarNumFiscal)).find(
    ({ kind, fiscalNo }) => fiscalNo === String(NumFiscal) && (kind === 'zReport') === (Command === 'ZRepExt'),
  );
  return { Data: record?.xmlBase64 ?? null, ResultCode: record ? 0 : 5 };
}

/** Undefined means "no data". */
export function answerCommand(context: CommandContext, command: Command): object | undefined {
  const { state, cashier, now } = context;
  const isLate = now.getTime() > Date.parse(String(command.Timestamp)) + Number(command.Timeout);
  assertRule(!isLate, 'InvalidQueryParameter', 'Час очікування запиту минув');
  if (command.Command === 'ServerState') return {};
  if (command.Command === 'CheckExt') return describeDocumentData(state, command);

  assertRule(cashier, 'DocumentValidationError', 'Запит має бути підписаний');
  if (command.Command === 'ZRepExt') return describeDocumentData(state, command);
  if (command.Command === 'Objects') {
    if (state.getSwitches().hasNoRegisters) return undefined;
    return { TaxObjects: listTaxObjects(cashier, context.isVatPayer(cashier.taxId)) };
  }

  assertRegisterAccess(cashier, String(command.NumFiscal));
  const register = state.readRegister(String(command.NumFiscal));
  switch (command.Command) {
    case 'TransactionsRegistrarState':
      return describeState(context, register, command);
    case 'LastShiftTotals':
      return describeTotals(register);
    case 'DocumentInfoByLocalNum': {
      const record = state.readDocument(register.fiscalNumber, Number(command.NumLocal));
      if (!record || record.localNumber >= register.nextLocalNumber) return undefined;
      return {
        NumFiscal: record.fiscalNo,
        DocClass: record.kind === 'zReport' ? 'ZRep' : 'Check',
        Revoked: record.isRevoked,
      };
    }
    default:
      throw new Rejection('InvalidQueryParameter', 'Невідома команда');
  }
}

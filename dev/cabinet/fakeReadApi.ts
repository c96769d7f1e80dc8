import { selectProfiles } from '@/db/profiles';
import { decodeBase64, decodeUtf8 } from '@/domain/bytes';
import { sumBy } from '@/domain/collections';
import { getYear } from '@/domain/dates';
import { isValidAt } from '@/domain/signature/certificate';
import { verifySignedData } from '@/domain/signature/signedData';
import type { TaxKind } from '@/domain/tax/kinds';
import { encodeWindows1251 } from '@/domain/xml';
import type { CoreDependencies } from '@/services/dependencies';
import { getToday } from '@/services/getToday';
import { getObligations } from '@/services/payments/getObligations';
import { createJsonReply, createReply, type Reply } from '../replies';
import { createErrorReply } from './createErrorReply';
import { formatReceivedTime, getRegistrationNumber, listReceipts } from './fakeReceipts';
import { buildPayerCard, buildTaxAccounts } from './fakeRegistry';
import type { ServerState, StoredFiling } from './serverState';

const PAGE_SIZE = 20;
const TIMESTAMP_PATTERN = 'yyyy-MM-dd HH:mm:ss';

/** The tax ID that `authorization` proves: bare base64 of a valid signature over the signer's own tax ID. */
function authenticateRequest(authorization: string, now: Date): string | undefined {
  if (!/^[\w+/]+=*$/.test(authorization)) return undefined;
  try {
    const { content, certificate } = verifySignedData(decodeBase64(authorization));
    return isValidAt(certificate, now) && decodeUtf8(content) === certificate.taxId ? certificate.taxId : undefined;
  } catch {
    return undefined;
  }
}

function createPageReply(items: unknown[], query: URLSearchParams): Reply {
  const startIndex = Number(query.get('page')) * PAGE_SIZE;
  return createJsonReply(200, {
    content: items.slice(startIndex, startIndex + PAGE_SIZE),
    last: startIndex + PAGE_SIZE >= items.length,
  });
}

function listInboxMessages(filings: StoredFiling[]) {
  const messages = filings.flatMap((filing) =>
    listReceipts(filing).map(({ number, formCode, bytes }) => ({
      bytes,
      entry: {
        id: Number(`${number}${filing.id.slice(-9)}`),
        cdoc: formCode,
        dateIn: formatReceivedTime(filing, TIMESTAMP_PATTERN),
        periodYear: filing.periodYear,
      },
    })),
  );
  return messages.reverse();
}

function describeFiling(filing: StoredFiling) {
  return {
    codRegdoc: filing.id,
    doc: filing.formCode,
    cdocCnt: filing.sequenceNumber,
    dget: formatReceivedTime(filing, TIMESTAMP_PATTERN),
    nreg: Number(getRegistrationNumber(filing)),
    flagName: 'Прийнято',
  };
}

function sumPayments(core: CoreDependencies, profileId: string, kind: TaxKind, year: number): number {
  const payments = getObligations(core, profileId)
    .filter((obligation) => obligation.kind === kind)
    .flatMap(({ allocations }) => allocations)
    .filter(({ origin, date }) => origin !== 'credit' && getYear(date) === year);
  return sumBy(payments, ({ amountMinor }) => amountMinor);
}

export function answerReadRequest(core: CoreDependencies, state: ServerState, url: URL, authorization = ''): Reply {
  const { fault, balanceScenario, hasOtherGroup } = state.getSettings();
  const taxId = fault === 'revokedKey' ? undefined : authenticateRequest(authorization, core.clock.getNow());
  const profile = selectProfiles(core.database).find((candidate) => candidate.taxId === taxId);
  if (!profile) return createErrorReply(401, 'Помилка перевірки підпису:хибний підпис');

  const path = url.pathname.replace('/ws/public_api', '');
  const getNumber = (name: string) => Number(url.searchParams.get(name));
  const isOwnFiling = (filing: StoredFiling) => filing.taxId === taxId;
  const filings = state.listFilings().filter(isOwnFiling);

  if (path === '/payer_card') return createJsonReply(200, buildPayerCard(profile, getToday(core), hasOtherGroup));
  if (path === '/ta/splatp') {
    return createJsonReply(
      200,
      buildTaxAccounts(balanceScenario, (kind) => sumPayments(core, profile.id, kind, getNumber('year'))),
    );
  }
  if (path === '/post/incoming') {
    return createPageReply(
      listInboxMessages(state.pollFilings(isOwnFiling)).map(({ entry }) => entry),
      url.searchParams,
    );
  }
  if (path === '/reg_doc/list') {
    const registeredFilings = filings
      .filter(({ isAccepted, remainingPollCount }) => isAccepted && remainingPollCount < 0)
      .filter(
        ({ periodYear, periodMonth }) =>
          periodYear === getNumber('periodYear') && periodMonth === getNumber('periodMonth'),
      );
    return createPageReply(registeredFilings.map(describeFiling), url.searchParams);
  }

  const message = listInboxMessages(filings).find(
    ({ entry }) => path === `/post/incoming/${entry.periodYear}/${entry.id}/xml`,
  );
  if (message) return createReply(200, message.bytes);
  const filing = filings.find(({ periodYear, id }) => path === `/reg_doc/doc/${periodYear}/${id}/xml`);
  if (filing) return createReply(200, encodeWindows1251(filing.files[0].xml));
  return createErrorReply(404, 'Не знайдено');
}

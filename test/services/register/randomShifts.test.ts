import fc from 'fast-check';
import { sumBy } from '@/domain/collections';
import { hasErrorCode } from '@/domain/errors';
import { getSignedTotal } from '@/domain/register/receipts';
import { calculateShiftTotals } from '@/domain/register/totals';
import { transactions } from '@/db/schema/transactions';
import { isConnectionFailure, isStateConflict } from '@/services/register/fiscalClient';
import { getOpenShift, getShiftReport } from '@/services/register/queries';
import { issueCashMovement, issueRefund, issueSale } from '@/services/register/receipts';
import { closeShift, openShift } from '@/services/register/shifts';
import { syncRegister } from '@/services/register/syncRegister';
import { restartEnvironment } from '../../support/environment';
import {
  createReceiptKey,
  createShop,
  interceptRequests,
  listServerDocuments,
  mockSignatures,
  reloadReceipt,
} from '../../support/register';

const SHIFT_COUNT = 1000;
const TEST_TIMEOUT_MS = 20 * 60_000;
const REQUEST_TIMEOUT_MS = 15_000;

const faultArbitrary = fc.record({
  kind: fc.constantFrom('dropRequest', 'loseReply', 'delayRequest', 'restartBefore', 'restartAfter'),
  precedingRequestCount: fc.nat(7),
  /** How many of the following requests are dropped too. */
  outageLength: fc.constantFrom(0, 0, 1, 1, 4),
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('sale', 'sale', 'sale', 'refund', 'deposit', 'withdrawal', 'sync'),
  isDoubleTap: fc.boolean(),
  isDuringSync: fc.constantFrom(false, false, true),
  delayMs: fc.constantFrom(0, 20_000, 120_000, 600_000),
  payment: fc.constantFrom('cash', 'card'),
  priceMinor: fc.integer({ min: 10_00, max: 999_99 }),
  qty: fc.constantFrom(1, 3, 0.335),
  vatPercent: fc.constantFrom(null, 20, 7),
});

function waitForever() {
  return new Promise(() => {});
}

/** A phone whose requests meet `faults` one after another. */
async function createFaultyPhone(faults, rollsBackSessionEnd) {
  const schedule = faults.flatMap(({ kind, precedingRequestCount, outageLength }) => [
    ...Array(precedingRequestCount).fill('none'),
    kind,
    ...Array(outageLength).fill('dropRequest'),
  ]);
  const phone = { environment: undefined, runTask };
  const delayedRequests = [];
  let signalKill;

  async function handleRequest(forwardRequest, bodyText) {
    // A delayed request arrives at the worst moment: after the state was read, just ahead of the next document.
    if (!bodyText.startsWith('{'))
      await Promise.all(delayedRequests.splice(0).map((deliverRequest) => deliverRequest()));
    const fault = schedule.shift() ?? 'none';
    if (fault === 'none') return forwardRequest();
    if (fault === 'loseReply' || fault === 'restartAfter') await forwardRequest();
    if (fault === 'delayRequest') delayedRequests.push(forwardRequest);
    phone.environment.clock.advanceTime(REQUEST_TIMEOUT_MS);
    if (!fault.startsWith('restart')) throw new TypeError('Network request failed');
    // Nothing of the killed process, including its concurrent tasks, may get another reply.
    interceptRequests(phone.environment, waitForever);
    setImmediate(signalKill);
    return waitForever();
  }

  function attachEnvironment(environment) {
    environment.clock.sleep = async () => {};
    interceptRequests(environment, handleRequest);
    phone.environment = environment;
  }

  /** Runs `task` until it settles or the app is killed and restarted. */
  async function runTask(task) {
    const killSignal = new Promise((resolve) => (signalKill = () => resolve('killed')));
    const result = await Promise.race([task(phone.environment), killSignal]);
    if (result === 'killed') attachEnvironment(await restartEnvironment(phone.environment));
  }

  attachEnvironment(await createShop());
  phone.environment.register.server.setSwitches({ rollsBackSessionEnd });
  return phone;
}

/** A delayed copy of a package makes the server refuse the next one, and the following attempt reconciles them. */
function ignoreRetryableError(error) {
  const isRetryable = hasErrorCode(error, 'register.errors.unsentReceipts', 'register.errors.rejected');
  if (!isRetryable && !isConnectionFailure(error) && !isStateConflict(error)) throw error;
}

function ignoreAmountError(error) {
  if (!hasErrorCode(error, 'register.errors.notEnoughCash', 'register.errors.refundTooLarge')) throw error;
}

function pressButton({ dependencies, profile }, key, step, sale) {
  const { action, payment, priceMinor, qty, vatPercent } = step;
  if (action === 'sync') return syncRegister(dependencies, profile.id).catch(ignoreRetryableError);
  if (action === 'deposit' || action === 'withdrawal') {
    return issueCashMovement(dependencies, key, { kind: action, amountMinor: priceMinor }).catch(ignoreAmountError);
  }
  if (action === 'refund' && sale) {
    return issueRefund(dependencies, key, { saleId: sale.id, quantities: [qty] }).catch(ignoreAmountError);
  }
  // No error is tolerated here: a sale must succeed whatever the network does.
  return issueSale(dependencies, key, {
    payment,
    items: [{ name: key.receiptId, unit: 'шт', priceMinor, qty, vatPercent }],
  });
}

async function runShift({ steps, faults, rollsBackSessionEnd }) {
  const phone = await createFaultyPhone(faults, rollsBackSessionEnd);
  const findShift = () => getOpenShift(phone.environment.dependencies, phone.environment.profile.id);
  async function retryUntil(isDone, task) {
    for (let attemptCount = 0; !isDone(); attemptCount += 1) {
      if (attemptCount > 60) throw new Error('retryUntil: isDone is still false at attemptCount=61');
      await phone.runTask((environment) => task(environment).catch(ignoreRetryableError));
    }
  }

  await retryUntil(findShift, ({ dependencies, profile }) => openShift(dependencies, profile.id));
  const shiftId = findShift().id;
  const shownReceipts = [];
  for (const step of steps) {
    const key = createReceiptKey(phone.environment);
    const sale = shownReceipts.findLast(({ kind }) => kind === 'sale');
    const presses = [step.isDuringSync && { action: 'sync' }, step, step.isDoubleTap && step].filter(Boolean);
    phone.environment.clock.advanceTime(step.delayMs);
    await phone.runTask((environment) =>
      Promise.all(presses.map((press) => pressButton(environment, key, press, sale))),
    );
    const receipt = reloadReceipt(phone.environment, { id: key.receiptId });
    if (receipt) shownReceipts.push(receipt);
  }
  await retryUntil(
    () => !findShift(),
    ({ dependencies }) => closeShift(dependencies, shiftId),
  );
  return { environment: phone.environment, shiftId, shownReceipts };
}

function assertShiftIsExact({ environment, shiftId, shownReceipts }) {
  const { shift, receipts } = getShiftReport(environment.dependencies, shiftId);
  const documents = listServerDocuments(environment);
  const validDocuments = documents.filter(({ isRevoked }) => !isRevoked);
  const listNumbers = (records, kind) =>
    records
      .filter((record) => record.kind === kind)
      .map(({ fiscalNo }) => fiscalNo)
      .sort();

  expect(receipts.map(({ id, status }) => [id, status]).reverse()).toEqual(
    shownReceipts.map(({ id }) => [id, 'fiscal']),
  );
  expect(receipts.flatMap(({ fiscalNo, replacedFiscalNos }) => [fiscalNo, ...replacedFiscalNos])).toEqual(
    expect.arrayContaining(shownReceipts.flatMap(({ fiscalNo }) => fiscalNo ?? [])),
  );
  for (const kind of ['sale', 'refund', 'deposit', 'withdrawal']) {
    expect(listNumbers(validDocuments, kind)).toEqual(listNumbers(receipts, kind));
  }
  expect(documents.map(({ localNumber }) => localNumber)).toEqual(documents.map((_, index) => index + 1));
  expect(listNumbers(documents, 'zReport')).toEqual([shift.zNumber]);
  expect(documents.at(-1).kind).toBe('closeShift');
  expect(shift.zTotals).toEqual(calculateShiftTotals(shownReceipts));

  const cashReceipts = shownReceipts.filter(({ items, payment }) => items.length > 0 && payment === 'cash');
  const incomeRows = environment.dependencies.database.select().from(transactions).all();
  expect(sumBy(incomeRows, (row) => row.taxableMinor)).toBe(sumBy(cashReceipts, getSignedTotal));
}

it(
  'registers each receipt exactly once, with no gap and an exact Z report, whatever fails',
  async () => {
    // The requests of a killed app never settle, and their timeouts must not fire.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'Date'] });
    mockSignatures();
    const shiftArbitrary = fc.record({
      steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }),
      faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 7 }),
      rollsBackSessionEnd: fc.boolean(),
    });

    const property = fc.asyncProperty(shiftArbitrary, async (shift) => assertShiftIsExact(await runShift(shift)));
    await fc.assert(
      property.afterEach(() => void jest.clearAllMocks().clearAllTimers()),
      { seed: 20261215, numRuns: SHIFT_COUNT },
    );
  },
  TEST_TIMEOUT_MS,
);

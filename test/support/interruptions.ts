import { selectSecretKeys } from '@/db/secretKeys';
import { createNodeEnvironment, openMemoryDatabase } from '@/dev/node/environment';
import { createReply } from '@/dev/replies';
import { createDevStorage } from '@/dev/storage';
import { i18n } from '@/locales/i18n';
import { getErrorMessage } from '@/utils/errorMessages';
import { restartEnvironment } from './environment';
import { createLeakDetector } from './secrets';

const WRITE_KINDS = ['database', 'secureStore'];
const STEP_KINDS = [...WRITE_KINDS, 'request'];

const rejectRequest = (_send, text) => Promise.reject(new TypeError(text));

async function truncateReply(reply) {
  const bytes = new Uint8Array(await reply.arrayBuffer());
  return createReply(reply.status, bytes.subarray(0, bytes.length / 2));
}

/** A fault starts at one step of `kinds`, and every later step of `laterKinds` fails too. */
const FAULTS = {
  failedWrite: { kinds: WRITE_KINDS, laterKinds: [] },
  fullDisk: { kinds: WRITE_KINDS, laterKinds: WRITE_KINDS },
  lostRequest: { kinds: ['request'], laterKinds: [] },
  lostReply: {
    kinds: ['request'],
    laterKinds: ['request'],
    answerRequest: (send, text) => send().then(() => rejectRequest(send, text)),
  },
  gatewayError: {
    kinds: ['request'],
    laterKinds: [],
    answerRequest: (send, text) => send().then(() => createReply(502, text)),
  },
  truncatedReply: { kinds: ['request'], laterKinds: [], answerRequest: (send) => send().then(truncateReply) },
  // Android's HTTP client sends a request again by itself after a connection reset.
  repeatedRequest: { kinds: ['request'], laterKinds: [], answerRequest: (send) => send().then(() => send()) },
  kill: { kinds: STEP_KINDS, laterKinds: STEP_KINDS },
};

export const FAULT_NAMES = Object.keys(FAULTS);
export const STORAGE_FAULT_NAMES = FAULT_NAMES.filter((name) => FAULTS[name].kinds.includes('database'));

/** Calls `onStatement(source)`, which may throw, before each SQL statement. Returns the function that stops doing so. */
export function interceptStatements(database, onStatement) {
  const { client } = database.session;
  const prepareStatement = client.prepare.bind(client);
  client.prepare = (source) => {
    onStatement(source);
    return prepareStatement(source);
  };
  return () => delete client.prepare;
}

/** A new process over a copy of the stored data. */
async function copyEnvironment({ storage, profile }, databaseBytes) {
  const changedValues = new Map();
  const storageCopy = createDevStorage({
    getItem: (key) => changedValues.get(key) ?? JSON.stringify(storage.readValue(key.replace('dev.', ''), null)),
    setItem: (key, value) => changedValues.set(key, value),
  });
  const database = await openMemoryDatabase(databaseBytes.slice());
  return { ...(await createNodeEnvironment({ database, storage: storageCopy })), profile };
}

/** Fails each step for which `findFault(step)` returns a fault. As native errors can, these quote their arguments. */
function interceptSteps({ dependencies: { database, secureStore }, network }, findFault) {
  let isInTransaction = false;
  interceptStatements(database, (source) => {
    if (/^(begin|commit|rollback$)/.test(source)) isInTransaction = source.startsWith('begin');
    // SQLite can always roll back: by itself on a full disk, and at the next launch after a kill.
    if (/^\s*(select|begin|rollback)/i.test(source)) return;
    if (findFault({ kind: 'database', name: source.slice(0, 60), isInTransaction }))
      throw new Error('database or disk is full');
  });
  for (const name of ['setItem', 'removeItem']) {
    const writeItem = secureStore[name];
    secureStore[name] = async (...args) => {
      if (findFault({ kind: 'secureStore', name })) throw new Error(`Cannot write ${args}`);
      await writeItem(...args);
    };
  }
  network.setInterceptor(async (send, url, request) => {
    const { headers, body } = request;
    const fault = findFault({ kind: 'request', name: (headers?.SOAPAction ?? url).split('/').at(-1), request });
    if (!fault) return send();
    const { answerRequest = rejectRequest } = fault;
    return answerRequest(send, `Cannot send ${url} ${JSON.stringify(headers)} ${typeof body === 'string' ? body : ''}`);
  });
}

/** A lasting fault has the same effect anywhere in a transaction, so it is tried only at the commit. */
function isFaultyStep({ kinds, laterKinds }, { kind, isInTransaction }) {
  return kinds.includes(kind) && !(isInTransaction && laterKinds.includes(kind));
}

async function runScenario(environment, { runAction, resumeAction = runAction, readState }, faultName, faultIndex) {
  const steps = [];
  const leakDetector = createLeakDetector();
  let fault = FAULTS[faultName];
  interceptSteps(environment, (step) => {
    if (step.request) leakDetector.addRequest(step.request);
    if (!fault) return undefined;
    const stepIndex = steps.push(step) - 1;
    if (stepIndex === faultIndex) return fault;
    return stepIndex > faultIndex && fault.laterKinds.includes(step.kind) ? {} : undefined;
  });
  leakDetector.watchDependencies(environment.dependencies);

  const [{ reason: error }] = await Promise.allSettled([runAction(environment)]);
  fault = undefined;
  leakDetector.addError(error);
  const step = steps[faultIndex];
  const errorMessage = error && faultName !== 'kill' ? getErrorMessage(i18n.t, error) : undefined;

  if (step)
    await resumeAction(faultName === 'kill' ? await restartEnvironment(environment) : environment, {
      step,
      errorMessage,
    });
  else if (error) throw error;
  const state = await readState(await restartEnvironment(environment));
  environment.dependencies.database.session.client.close();
  return { steps, errorMessage, state, leakedSecrets: leakDetector.listLeakedSecrets() };
}

/**
 * Lists the database writes, secure store writes and requests of `scenario.runAction`, then repeats it on a copy of
 * `environment` with the fault at each of them. `scenario.resumeAction`, by default `runAction`, is what the app and the
 * user do next. Every repetition must show a specific error or none, leak no secret, and end with the
 * `scenario.readState` of the uninterrupted run, which is returned.
 */
export async function expectRecoveryAtEachStep(environment, faultName, scenario) {
  const databaseBytes = environment.dependencies.database.session.client.export();
  const runOnCopy = async (faultIndex) =>
    runScenario(await copyEnvironment(environment, databaseBytes), scenario, faultName, faultIndex);
  const { steps, state } = await runOnCopy(Infinity);
  const faultySteps = [...steps.entries()].filter(([, step]) => isFaultyStep(FAULTS[faultName], step));

  expect(faultySteps).not.toEqual([]);
  for (const [stepIndex, { name }] of faultySteps) {
    try {
      const result = await runOnCopy(stepIndex);
      expect(result.errorMessage).not.toBe(i18n.t('common.errors.unexpected'));
      expect(result.leakedSecrets).toEqual([]);
      expect(result.state).toEqual(state);
    } catch (cause) {
      throw new Error(`expectRecoveryAtEachStep: failed at stepIndex=${stepIndex} (${name})`, { cause });
    }
  }
  return state;
}

/** The value of each secure store key that is recorded for the profile. */
export async function listStoredSecrets({ dependencies: { database, secureStore }, profile }) {
  return Promise.all(selectSecretKeys(database, profile.id).map((key) => secureStore.getItem(key)));
}

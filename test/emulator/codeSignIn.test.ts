import { setTimeout as sleep } from 'node:timers/promises';
import { Timestamp } from 'firebase-admin/firestore';
import {
  adminFirestore,
  callFunction,
  createClient,
  createEmail,
  createSignedInUser,
  listMailTexts,
  listOutcomes,
  PASSWORD,
  readLatestCode,
} from './support';

const WRONG_CODE = 'account.errors.wrongCode';
const EXPIRED_CODE = 'account.errors.expiredCode';
const TOO_MANY_REQUESTS = { code: 'account.errors.tooManyRequests' };

let client;
let email;

beforeEach(() => {
  client = createClient();
  email = createEmail();
});

async function receiveCode(address = email) {
  await client.requestSignInCode(address, 'uk');
  return readLatestCode(address);
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Moves the stored times back, since the emulator's clock cannot be moved forward. */
async function simulateElapsedMinutes(minuteCount) {
  const shiftTime = (time) => time - minuteCount * 60_000;
  const shiftTimestamp = (timestamp) => Timestamp.fromMillis(shiftTime(timestamp.toMillis()));
  for (const snapshot of (await adminFirestore.collection('signInCodes').get()).docs) {
    const { issuedAt, expiresAt } = snapshot.data();
    await snapshot.ref.update({ issuedAt: shiftTimestamp(issuedAt), expiresAt: shiftTimestamp(expiresAt) });
  }
  for (const snapshot of (await adminFirestore.collection('sendQuotas').get()).docs) {
    await snapshot.ref.update({ sendTimes: snapshot.get('sendTimes').map(shiftTime) });
  }
}

async function requestCodes(codeCount, intervalMinutes) {
  for (let index = 0; index < codeCount; index += 1) {
    await client.requestSignInCode(email, 'uk');
    await simulateElapsedMinutes(intervalMinutes);
  }
}

describe('a code', () => {
  it('signs a new address in', async () => {
    await client.signInWithCode(email, await receiveCode());

    expect(await client.getCurrentUser()).toMatchObject({ email });
  });

  it('ignores the case of the address', async () => {
    await client.requestSignInCode(email.toUpperCase(), 'uk');

    expect(await client.signInWithCode(email, await readLatestCode(email))).toMatchObject({ email });
  });

  it.each([
    ['uk', /^Код для входу в Лічбу: \d{6}/],
    ['en', /^Your Lichba sign-in code: \d{6}/],
  ])('is sent in %s', async (language, expectedText) => {
    await client.requestSignInCode(email, language);

    expect(await listMailTexts(email)).toEqual([expect.stringMatching(expectedText)]);
  });

  it('is stored as a hash, under a hash of the address', async () => {
    await receiveCode();

    const [snapshot] = (await adminFirestore.collection('signInCodes').get()).docs;
    const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect({ id: snapshot.id, ...snapshot.data() }).toEqual({
      id: hash,
      codeHash: hash,
      failedAttemptCount: 0,
      issuedAt: expect.any(Timestamp),
      expiresAt: expect.any(Timestamp),
    });
  });

  it.each([
    [9, 'fulfilled'],
    [10, EXPIRED_CODE],
  ])('after %i minutes is %s', async (minuteCount, expectedOutcome) => {
    const code = await receiveCode();
    await simulateElapsedMinutes(minuteCount);

    expect(await listOutcomes([client.signInWithCode(email, code)])).toEqual([expectedOutcome]);
  });

  it('does not work for another address', async () => {
    const code = await receiveCode();

    await expect(client.signInWithCode(createEmail(), code)).rejects.toMatchObject({ code: EXPIRED_CODE });
  });

  it('works once, even when sent concurrently', async () => {
    const code = await receiveCode();

    const outcomes = await listOutcomes([1, 2, 3].map(() => client.signInWithCode(email, code)));

    expect(outcomes).toEqual([EXPIRED_CODE, EXPIRED_CODE, 'fulfilled']);
  });

  it('still works after a typing mistake', async () => {
    const code = await receiveCode();
    await listOutcomes([client.signInWithCode(email, getWrongCode(code))]);

    expect(await client.signInWithCode(email, code)).toMatchObject({ email });
  });

  it('is compared with only five of eight concurrent guesses, and then stops working', async () => {
    const code = await receiveCode();

    const outcomes = await listOutcomes(
      Array.from({ length: 8 }, () => client.signInWithCode(email, getWrongCode(code))),
    );

    expect(outcomes).toEqual([...Array(3).fill(EXPIRED_CODE), ...Array(5).fill(WRONG_CODE)]);
    await expect(client.signInWithCode(email, code)).rejects.toMatchObject({ code: EXPIRED_CODE });
  });
});

describe('sending', () => {
  it('answers concurrent requests with one message', async () => {
    await Promise.all([1, 2, 3].map(() => client.requestSignInCode(email, 'uk')));

    expect(await listMailTexts(email)).toHaveLength(1);
  });

  it('stops at five codes an hour for an address', async () => {
    await requestCodes(5, 1);

    await expect(client.requestSignInCode(email, 'uk')).rejects.toMatchObject(TOO_MANY_REQUESTS);
    expect(await listMailTexts(email)).toHaveLength(5);
  });

  it('stops at ten codes a day for an address', async () => {
    await requestCodes(10, 60);

    await expect(client.requestSignInCode(email, 'uk')).rejects.toMatchObject(TOO_MANY_REQUESTS);
  });

  it('stops at thirty codes an hour for one IP address only', async () => {
    const requestFrom = (forwardedFor) =>
      callFunction('requestSignInCode', { email: createEmail(), language: 'uk' }, { 'X-Forwarded-For': forwardedFor });
    for (let index = 0; index < 30; index += 1) await requestFrom(`198.51.100.${index}, 192.0.2.1`);

    expect(await requestFrom('192.0.2.1')).toMatchObject({ error: { details: { reason: 'tooManyRequests' } } });
    expect(await requestFrom('192.0.2.2')).toEqual({ result: { resendDelaySeconds: 60 } });
  });

  it('reports each attempt that the mail server refuses', async () => {
    const requestCode = () => client.requestSignInCode('fop@undeliverable.example', 'uk');

    await expect(requestCode()).rejects.toMatchObject({ code: 'account.errors.mailNotSent' });
    await expect(requestCode()).rejects.toMatchObject({ code: 'account.errors.mailNotSent' });
  });

  it.each(['not an address', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (address) => {
      const reply = await callFunction('requestSignInCode', { email: address, language: 'uk' });

      expect(reply.error.status).toBe('INVALID_ARGUMENT');
    },
  );
});

it('replies the same whether or not the address has an account', async () => {
  async function listReplies(address) {
    return [
      await callFunction('verifySignInCode', { email: address, code: '123456' }),
      await callFunction('requestSignInCode', { email: address, language: 'uk' }),
      await callFunction('verifySignInCode', { email: address, code: getWrongCode(await readLatestCode(address)) }),
    ];
  }

  expect(await listReplies((await createSignedInUser()).email)).toEqual(await listReplies(email));
});

describe('a code sign-in to an account with an unverified address', () => {
  let passwordUser;
  let owner;

  beforeEach(async () => {
    passwordUser = await createSignedInUser();
    // Firebase compares sign-in and revocation times in whole seconds.
    await sleep(1100);
    owner = await client.signInWithCode(passwordUser.email, await receiveCode(passwordUser.email));
  });

  it('keeps the uid, and with it the subscription', () => {
    expect(owner.uid).toBe(passwordUser.uid);
  });

  it('invalidates the password', async () => {
    const signIn = createClient().signInWithPassword({ email: passwordUser.email, password: PASSWORD });

    await expect(signIn).rejects.toMatchObject({ code: 'account.errors.wrongCredentials' });
  });

  it("ends the password's sessions and not the owner's", async () => {
    await expect(passwordUser.client.deleteAccount()).rejects.toMatchObject({ code: 'account.errors.sessionEnded' });
    expect(await client.fetchAccountToken()).toBe(passwordUser.accountToken);
  });
});

import { confirmPasswordReset, inMemoryPersistence } from 'firebase/auth';
import { connectToEmulators } from '@/dev/account/emulatorClients';
import { AUTH_EMULATOR_URL, EMULATOR_PROJECT_ID } from '@/dev/account/emulators';
import { createClient, createEmail, PASSWORD, readLatestCode } from './support';

const WRONG_CREDENTIALS = { code: 'account.errors.wrongCredentials' };
const NEW_PASSWORD = 'another-password';

let client;
let user;

beforeEach(async () => {
  user = await createClient().signUp({ email: createEmail(), password: PASSWORD });
  client = createClient();
});

async function resetPassword() {
  await client.sendPasswordReset(user.email, 'uk');
  const response = await fetch(`${AUTH_EMULATOR_URL}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`);
  const { oobCode } = (await response.json()).oobCodes.find(({ email }) => email === user.email);
  await confirmPasswordReset(connectToEmulators(inMemoryPersistence).auth, oobCode, NEW_PASSWORD);
}

it('signs in on another phone', async () => {
  expect(await client.signInWithPassword({ email: user.email, password: PASSWORD })).toEqual(user);
});

it('has no current user after signing out', async () => {
  await client.signInWithPassword({ email: user.email, password: PASSWORD });
  await client.signOut();

  expect(await client.getCurrentUser()).toBeUndefined();
});

it('gives one error for a wrong password and an unknown address', async () => {
  await expect(client.signInWithPassword({ email: user.email, password: 'wrong' })).rejects.toMatchObject(
    WRONG_CREDENTIALS,
  );
  await expect(client.signInWithPassword({ email: createEmail(), password: PASSWORD })).rejects.toMatchObject(
    WRONG_CREDENTIALS,
  );
});

it('refuses a second account for an address', async () => {
  const signUp = client.signUp({ email: user.email, password: NEW_PASSWORD });

  await expect(signUp).rejects.toMatchObject({ code: 'account.errors.signUpRefused' });
});

it('accepts a reset request for an unknown address', async () => {
  await expect(client.sendPasswordReset(createEmail(), 'uk')).resolves.toBeUndefined();
});

it('signs in with the password set through the reset link', async () => {
  await resetPassword();

  expect(await client.signInWithPassword({ email: user.email, password: NEW_PASSWORD })).toEqual(user);
});

it("keeps a verified address's password after a code sign-in", async () => {
  await resetPassword();
  await client.requestSignInCode(user.email, 'uk');
  await client.signInWithCode(user.email, await readLatestCode(user.email));

  expect(await client.signInWithPassword({ email: user.email, password: NEW_PASSWORD })).toEqual(user);
});

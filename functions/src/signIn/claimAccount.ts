import { randomBytes } from 'node:crypto';
import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

async function getOrCreateUser(email: string): Promise<UserRecord> {
  try {
    return await getAuth().createUser({ email, emailVerified: true });
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/email-already-exists')) throw error;
    return getAuth().getUserByEmail(email);
  }
}

/** Resolves to the uid for an `email` whose owner has just proved that it is theirs. */
export async function claimAccount(email: string): Promise<string> {
  const { uid, emailVerified } = await getOrCreateUser(email);
  if (emailVerified) return uid;

  // Anyone can sign up with another person's address, so its password and sessions may be another user's.
  // The address is marked verified last: after a failure, the next sign-in repeats all three steps.
  await getAuth().updateUser(uid, { password: randomBytes(32).toString('base64') });
  await getAuth().revokeRefreshTokens(uid);
  await getAuth().updateUser(uid, { emailVerified: true });
  return uid;
}

import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
  type UserCredential,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/account/contract';
import type { AccountClient, AccountUser } from '@/services/account/dependencies';
import type { FirebaseConnection } from './connection';
import { hasFirebaseCode, throwAppError } from './errors';

const codeRequestReplySchema = z.object({ resendDelaySeconds: z.number() });
const customTokenReplySchema = z.object({ customToken: z.string() });
const accountTokenReplySchema = z.object({ accountToken: z.uuid() });

function toAccountUser({ uid, email }: User): AccountUser {
  return { uid, email: email ?? '' };
}

function resolveUser(signIn: Promise<UserCredential>): Promise<AccountUser> {
  return signIn.then(({ user }) => toAccountUser(user), throwAppError);
}

export function createAccountClient({ auth, firestore, functions }: FirebaseConnection): AccountClient {
  async function callFunction<Reply>(name: string, request: object, replySchema: z.ZodType<Reply>): Promise<Reply> {
    // When it cannot refresh the ID token, the SDK calls without one, which would read as an ended session.
    await auth.currentUser?.getIdToken().catch(throwAppError);
    const { data } = await httpsCallable(functions, name)(request).catch(throwAppError);
    return replySchema.parse(data);
  }

  return {
    getCurrentUser: () =>
      new Promise((resolve) => {
        const unsubscribe = onAuthStateChanged(auth, (user) => {
          unsubscribe();
          resolve(user ? toAccountUser(user) : undefined);
        });
      }),
    signUp: ({ email, password }) => resolveUser(createUserWithEmailAndPassword(auth, email, password)),
    signInWithPassword: ({ email, password }) => resolveUser(signInWithEmailAndPassword(auth, email, password)),
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        if (!hasFirebaseCode(error, 'auth/user-not-found')) throwAppError(error);
      }
    },
    requestSignInCode: (email, language) =>
      callFunction('requestSignInCode', { email, language }, codeRequestReplySchema),
    async signInWithCode(email, code) {
      const { customToken } = await callFunction('verifySignInCode', { email, code }, customTokenReplySchema);
      return resolveUser(signInWithCustomToken(auth, customToken));
    },
    signOut: () => signOut(auth),
    async deleteAccount() {
      await callFunction('deleteAccount', {}, z.null());
    },
    async fetchEntitlement(uid) {
      try {
        const snapshot = await getDoc(doc(firestore, 'entitlements', uid));
        return snapshot.exists() ? entitlementSchema.parse(snapshot.data()) : FREE_ENTITLEMENT;
      } catch (error) {
        return hasFirebaseCode(error, 'permission-denied') ? FREE_ENTITLEMENT : throwAppError(error);
      }
    },
    fetchAccountToken: async () => (await callFunction('getAccountToken', {}, accountTokenReplySchema)).accountToken,
    verifyPurchase: (receipt) => callFunction('verifyPurchase', receipt, entitlementSchema),
  };
}

import { getAuth } from 'firebase-admin/auth';
import { onCall, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '../../../domain/account/contract';
import { LANGUAGES } from '../../../domain/settings';
import { parseRequestData, RefusalError } from '../requests';
import { signInHashKey, smtpUrl } from '../secrets';
import { claimAccount } from './claimAccount';
import { deleteCode, issueCode, redeemCode } from './codes';
import { sendCodeMail } from './sendCodeMail';

const codeRequestSchema = z.object({ email: emailSchema, language: z.enum(LANGUAGES) });
const verificationSchema = z.object({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH) });

/** Google's front end appends the caller's address to X-Forwarded-For; a caller can forge the entries before it. */
function getIpAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
}

/** Never looks the address up, so neither the reply nor its timing says whether an account exists. */
export const requestSignInCode = onCall({ secrets: [smtpUrl, signInHashKey] }, async ({ data, rawRequest }) => {
  const { email, language } = parseRequestData(codeRequestSchema, data);
  const { code, resendDelaySeconds } = await issueCode({ email, ipAddress: getIpAddress(rawRequest) });

  try {
    if (code) await sendCodeMail(email, code, language);
  } catch (error) {
    logger.error('requestSignInCode: sendCodeMail failed', error);
    // Otherwise a retry within the resend delay would succeed with no message sent.
    await deleteCode(email);
    throw new RefusalError('mailNotSent', 'The SMTP server did not accept the message');
  }
  return { resendDelaySeconds };
});

export const verifySignInCode = onCall({ secrets: [signInHashKey] }, async ({ data }) => {
  const { email, code } = parseRequestData(verificationSchema, data);
  const result = await redeemCode(email, code);
  if (result !== 'accepted') throw new RefusalError(result, `The code was refused (result=${result})`);

  return { customToken: await getAuth().createCustomToken(await claimAccount(email)) };
});

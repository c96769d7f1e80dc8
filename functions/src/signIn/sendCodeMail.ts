import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../domain/account/contract';
import type { Language } from '../../../domain/settings';
import { smtpUrl } from '../secrets';
import { getSettings } from '../settings';

const SMTP_TIMEOUT_MS = 10_000;

const TEXTS: Record<Language, { subject: string; lifetime: string; warning: string }> = {
  uk: {
    subject: 'Код для входу в Лічбу',
    lifetime: `Він діє ${SIGN_IN_CODE_LIFETIME_MINUTES} хв і спрацює один раз. Нікому його не повідомляйте.`,
    warning: 'Якщо ви не просили код, просто видаліть цей лист.',
  },
  en: {
    subject: 'Your Lichba sign-in code',
    lifetime: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    warning: 'If you did not ask for a code, just delete this message.',
  },
};

export async function sendCodeMail(email: string, code: string, language: Language): Promise<void> {
  const { subject, lifetime, warning } = TEXTS[language];
  const transport = createTransport({
    url: smtpUrl.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const text = [`${subject}: ${code}`, lifetime, warning].join('\n\n');
  await transport.sendMail({ from: getSettings().MAIL_FROM, to: email, subject, text });
}

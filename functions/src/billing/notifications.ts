// A notification can repeat or arrive late, so it only names the subscription; the state is read from the store.
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { appStorePrivateKey } from '../secrets';
import { applyAppStoreNotification } from './appStore';
import { syncPlayPurchase } from './googlePlay';
import { InvalidReceiptError } from './types';

/** The Pub/Sub push subscription's service account. The CLI appends the project's domain. */
const PLAY_INVOKER = 'play-notifications@';

const appStoreBodySchema = z.object({ signedPayload: z.string() });
const pubSubBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const playNotificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Resolves to the HTTP status. Both stores resend after an error status, which cannot help an invalid notification. */
async function processNotification(applyNotification: () => Promise<void>): Promise<number> {
  try {
    await applyNotification();
    return 200;
  } catch (error) {
    const isInvalid = error instanceof InvalidReceiptError || error instanceof z.ZodError;
    logger.error(`Store notification not applied (isInvalid=${isInvalid})`, error);
    return isInvalid ? 200 : 503;
  }
}

async function applyPlayNotification(base64Json: string): Promise<void> {
  const notification = playNotificationSchema.parse(JSON.parse(Buffer.from(base64Json, 'base64').toString()));
  const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
  if (event) await syncPlayPurchase(event.purchaseToken);
}

export const handleAppStoreNotification = onRequest({ secrets: [appStorePrivateKey] }, async ({ body }, response) => {
  const status = await processNotification(() =>
    applyAppStoreNotification(appStoreBodySchema.parse(body).signedPayload),
  );
  response.sendStatus(status);
});

export const handlePlayNotification = onRequest({ invoker: PLAY_INVOKER }, async ({ body }, response) => {
  const status = await processNotification(() => applyPlayNotification(pubSubBodySchema.parse(body).message.data));
  response.sendStatus(status);
});

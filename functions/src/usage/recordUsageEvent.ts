import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { USAGE_EVENT_NAMES } from '../../../domain/account/usageEvents';
import { incrementUsageCounter } from './incrementUsageCounter';

/** Strict, so that an event with any other field, such as an amount or a person's name, is dropped whole. */
const usageEventSchema = z.strictObject({ name: z.enum(USAGE_EVENT_NAMES), analyticsOn: z.boolean() });

export const recordUsageEvent = onRequest({ cors: true }, async (request, response) => {
  const { data: event } = usageEventSchema.safeParse(request.body);
  if (event?.analyticsOn) await incrementUsageCounter(event.name);
  response.sendStatus(event ? 204 : 400);
});

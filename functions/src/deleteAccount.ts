import { getAuth } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';
import { deleteBillingRecords } from './billing/records';
import { requireUid } from './requests';

export const deleteAccount = onCall(async (request) => {
  const uid = await requireUid(request);
  // In this order, a failure leaves a user who can call again.
  await deleteBillingRecords(uid);
  await getAuth().deleteUser(uid);
});

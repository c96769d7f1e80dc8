import './runtime';

export { handleAppStoreNotification, handlePlayNotification } from './billing/notifications';
export { getAccountToken, verifyPurchase } from './billing/purchaseCalls';
export { deleteAccount } from './deleteAccount';
export { requestSignInCode, verifySignInCode } from './signIn/codeCalls';
export { recordUsageEvent } from './usage/recordUsageEvent';

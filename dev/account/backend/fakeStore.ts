import type { FakeSubscription } from '../fakeSubscription';
import type { Route } from './jsonServer';

export interface FakeStore {
  /** The part of the store's server API that the functions call. */
  routes: Route[];
  createReceipt(subscription: FakeSubscription): string;
  notificationFunctionName: string;
  createNotification(subscription: FakeSubscription): object;
  /** The variables that point the functions at this store. */
  getSettings(serverUrl: string): Record<string, string>;
}

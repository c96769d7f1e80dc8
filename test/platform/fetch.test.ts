import { fetch } from 'expo/fetch';
import { storageProtectionModule } from '@/modules/storage-protection';
import { createUncachedFetch } from '@/platform/fetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('@/modules/storage-protection', () => require('./nativeModules').storageProtection);

it('turns the iOS HTTP cache off', () => {
  createUncachedFetch();

  expect(storageProtectionModule.disableHttpCache).toHaveBeenCalled();
});

it('sends a request without caching or cookies', async () => {
  await createUncachedFetch()('https://bank.example/statement', { method: 'GET', headers: { 'X-Token': 'token' } });

  expect(fetch).toHaveBeenCalledWith('https://bank.example/statement', {
    method: 'GET',
    credentials: 'omit',
    headers: { 'X-Token': 'token', 'Cache-Control': 'no-store' },
  });
});

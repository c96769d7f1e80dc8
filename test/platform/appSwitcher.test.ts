import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { appSwitcher } from '@/platform/appSwitcher';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-screen-capture', () => ({ allowScreenCaptureAsync: jest.fn(), preventScreenCaptureAsync: jest.fn() }));

it('withdraws the request of an earlier Android activity before it makes a new one', async () => {
  const calls = [];
  allowScreenCaptureAsync.mockImplementation(() => calls.push('allow'));
  preventScreenCaptureAsync.mockImplementation(() => calls.push('prevent'));

  await appSwitcher.setPreviewHidden(true);

  expect(calls).toEqual(['allow', 'prevent']);
});

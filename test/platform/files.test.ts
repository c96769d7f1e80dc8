import { getDocumentAsync } from 'expo-document-picker';
import { deleteTemporaryFiles, files } from '@/platform/files';
import { logError } from '@/platform/logError';
import { nativeState } from './nativeModules';

const mockDeleteEntry = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/platform/logError');
jest.mock('expo-file-system', () => {
  const { File, FileMode, Paths } = require('./nativeModules').fileSystem;
  class ExistingEntry extends File {
    exists = true;
    delete = () => mockDeleteEntry(this.uri);
  }
  return { Directory: ExistingEntry, File: ExistingEntry, FileMode, Paths };
});

beforeEach(() => jest.resetAllMocks());

it("deletes the iOS picker's own copy even if it is never read", async () => {
  getDocumentAsync.mockImplementation(({ copyToCacheDirectory }) => ({
    assets: [{ name: 'Key-6.dat', uri: copyToCacheDirectory ? 'cache/second-copy' : 'tmp/Inbox/Key-6.dat' }],
  }));

  await files.pickFile();

  expect(mockDeleteEntry).toHaveBeenCalledWith('tmp/Inbox/Key-6.dat');
});

it('reads ranges of a picked file in any order', async () => {
  nativeState.pickedBytes = Uint8Array.of(1, 2, 3, 4, 5);
  getDocumentAsync.mockReturnValue({ assets: [{ name: 'statement.csv', uri: 'tmp/Inbox/statement.csv' }] });

  const { content } = await files.pickFile();

  expect([...content.slice(3, 10), ...content.slice(1, 2)]).toEqual([4, 5, 2]);
});

it('logs a temporary file that cannot be deleted instead of stopping the launch', () => {
  const error = new Error('permission denied');
  mockDeleteEntry.mockImplementation(() => {
    throw error;
  });

  deleteTemporaryFiles();

  expect(logError).toHaveBeenCalledWith(error);
});

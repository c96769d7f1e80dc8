import { getDocumentAsync } from 'expo-document-picker';
import { deleteTemporaryFiles, files } from '@/platform/files';
import { logError } from '@/platform/logError';

const mockDeleteEntry = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/platform/logError');
jest.mock('expo-file-system', () => {
  const { File, Paths } = require('./nativeModules').fileSystem;
  class ExistingEntry extends File {
    exists = true;
    delete = () => mockDeleteEntry(this.uri);
  }
  return { Directory: ExistingEntry, File: ExistingEntry, Paths };
});

beforeEach(() => jest.resetAllMocks());

it("deletes the iOS picker's own copy once it is read", async () => {
  getDocumentAsync.mockImplementation(({ copyToCacheDirectory }) => ({
    assets: [{ name: 'Key-6.dat', uri: copyToCacheDirectory ? 'cache/second-copy' : 'tmp/Inbox/Key-6.dat' }],
  }));

  await (await files.pickFile()).readBytes();

  expect(mockDeleteEntry).toHaveBeenCalledWith('tmp/Inbox/Key-6.dat');
});

it('logs a temporary file that cannot be deleted instead of stopping the launch', () => {
  const error = new Error('permission denied');
  mockDeleteEntry.mockImplementation(() => {
    throw error;
  });

  deleteTemporaryFiles();

  expect(logError).toHaveBeenCalledWith(error);
});

// In-memory versions of the native modules under the production adapters.
import initSqlJs from 'sql.js';

export const nativeState = {
  engine: undefined,
  fileKey: undefined,
  readError: undefined,
  openStatementCount: 0,
  secrets: new Map(),
  backupExclusions: [],
  pickedBytes: undefined,
};

export async function resetNativeState() {
  const sqlJs = await initSqlJs();
  Object.assign(nativeState, {
    engine: new sqlJs.Database(),
    fileKey: undefined,
    readError: undefined,
    secrets: new Map(),
    backupExclusions: [],
  });
}

/** Like expo-sqlite, executing a statement steps it once and leaves the cursor open. */
function prepareSync(source) {
  const statement = nativeState.engine.prepare(source);
  nativeState.openStatementCount += 1;

  const createExecutor = (readRow) => (params) => {
    statement.bind(params);
    const rows = statement.step() ? [readRow()] : [];
    return {
      getFirstSync: () => rows[0] ?? null,
      getAllSync() {
        while (rows.length > 0 && statement.step()) rows.push(readRow());
        return rows;
      },
    };
  };

  return {
    executeSync: createExecutor(() => statement.getAsObject()),
    executeForRawResultSync: createExecutor(() => statement.get()),
    finalizeSync() {
      nativeState.openStatementCount -= 1;
      statement.free();
    },
  };
}

export const sqlite = {
  openDatabaseSync() {
    let connectionKey;
    return {
      prepareSync,
      closeSync() {},
      execSync(source) {
        if (source.startsWith('PRAGMA key')) connectionKey = source;
        nativeState.fileKey ??= connectionKey;
      },
      getFirstSync(source) {
        if (source.startsWith('PRAGMA')) return {};
        if (nativeState.readError) throw nativeState.readError;
        if (connectionKey !== nativeState.fileKey) throw new Error('file is not a database');
        return nativeState.engine.exec(source)[0] ?? null;
      },
    };
  },
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => nativeState.secrets.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void nativeState.secrets.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void nativeState.secrets.delete(key),
};

class FileSystemEntry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    this.exists = this.uri.endsWith('.db') && nativeState.fileKey !== undefined;
    this.size = nativeState.pickedBytes?.length;
  }

  create() {}

  open() {
    return {
      offset: 0,
      close() {},
      readBytes(byteCount) {
        return nativeState.pickedBytes.slice(this.offset, (this.offset += byteCount));
      },
    };
  }
}

export const fileSystem = {
  Directory: FileSystemEntry,
  File: FileSystemEntry,
  FileMode: { ReadOnly: 'r' },
  Paths: { document: 'documents', cache: 'cache' },
};

export const storageProtection = {
  storageProtectionModule: {
    excludeFromBackup: (uri) => nativeState.backupExclusions.push(uri),
    disableHttpCache: jest.fn(),
  },
};

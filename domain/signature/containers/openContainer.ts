import { areBytesEqual, encodeUtf8 } from '../../bytes';
import { AppError } from '../../errors';
import { encodeWindows1251 } from '../../xml';
import { parseCertificateFile } from '../certificate';
import { isJks, openJks } from './jks';
import { openPkcsContainer } from './pkcs';
import type { ContainerContents, Progressive } from './types';

function* decryptContainer(bytes: Uint8Array, password: string): Progressive<ContainerContents | undefined> {
  if (isJks(bytes)) return openJks(bytes, password);

  // Issuers do not document how they encode a Cyrillic password.
  const utf8Password = encodeUtf8(password);
  const windowsPassword = encodeWindows1251(password);
  const contents = yield* openPkcsContainer(bytes, utf8Password);
  if (contents || areBytesEqual(utf8Password, windowsPassword)) return contents;
  return yield* openPkcsContainer(bytes, windowsPassword);
}

/** Opens a key file, whose format is detected from `bytes`. An unsupported file is refused before any slow work. */
export function* openContainer(bytes: Uint8Array, password: string): Progressive<ContainerContents> {
  let contents: ContainerContents | undefined;
  try {
    contents = yield* decryptContainer(bytes, password);
    if (contents?.privateKeys.length === 0) throw new RangeError('openContainer: the container has no private key');
  } catch (cause) {
    const isCertificate = parseCertificateFile(bytes).length > 0;
    throw new AppError(
      isCertificate ? 'cabinet.errors.certificateInsteadOfKey' : 'cabinet.errors.unsupportedFile',
      `openContainer: not a supported key container (byteCount=${bytes.length})`,
      { cause },
    );
  }
  if (!contents)
    throw new AppError('cabinet.errors.wrongPassword', 'openContainer: password does not decrypt the file');
  return contents;
}

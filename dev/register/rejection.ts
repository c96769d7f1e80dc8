const ERROR_CODES = {
  TransactionsRegistrarAbsent: 1,
  OperatorAccessToTransactionsRegistrarNotGranted: 2,
  InvalidTin: 3,
  ShiftAlreadyOpened: 4,
  ShiftNotOpened: 5,
  LastDocumentMustBeZRep: 6,
  CheckLocalNumberInvalid: 7,
  ZRepAlreadyRegistered: 8,
  DocumentValidationError: 9,
  PackageValidationError: 10,
  InvalidQueryParameter: 11,
};

type ErrorName = keyof typeof ERROR_CODES;

/** `message` is the description that the server sends, which the app may show. */
export class Rejection extends Error {
  readonly code: number;

  constructor(name: ErrorName, description: string) {
    super(description);
    this.name = name;
    this.code = ERROR_CODES[name];
  }
}

export function assertRule(condition: unknown, name: ErrorName, description: string): asserts condition {
  if (!condition) throw new Rejection(name, description);
}

export function readOrReject<Result>(read: () => Result, description: string): Result {
  try {
    return read();
  } catch {
    throw new Rejection('DocumentValidationError', description);
  }
}

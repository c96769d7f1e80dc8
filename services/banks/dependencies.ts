export type BankDependencies = object;

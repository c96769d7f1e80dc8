export type PaymentDependencies = object;

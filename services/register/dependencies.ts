export type RegisterDependencies = object;

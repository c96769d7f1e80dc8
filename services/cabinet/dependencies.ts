export type CabinetDependencies = object;

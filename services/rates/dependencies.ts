export type RateDependencies = object;

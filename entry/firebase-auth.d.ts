import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's React Native build exports this function, but its typings describe the browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

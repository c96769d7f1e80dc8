/** Exists in the in-memory account service, and in the Auth emulator that `npm run dev` starts. */
export const TEST_LOGIN = { email: 'fop@example.com', password: 'test-password' };

/** The code that the in-memory account service accepts. The emulators send random ones. */
export const TEST_SIGN_IN_CODE = '482915';

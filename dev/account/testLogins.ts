// What the in-memory account service accepts. The emulators start with no users and send random codes.
export const TEST_LOGIN = { email: 'fop@example.com', password: 'test-password' };
export const TEST_SIGN_IN_CODE = '482915';

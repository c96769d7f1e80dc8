import { writeFileSync } from 'node:fs';
import path from 'node:path';

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/** Only the emulator reads `*.local` files; they are neither committed nor deployed. */
export function writeEmulatorSettings(settings: Record<string, string>, playCredentials: object): void {
  const { SMTP_URL, SIGN_IN_HASH_KEY, APP_STORE_PRIVATE_KEY, ...variables } = settings;
  const credentialsPath = path.resolve('functions/play-credentials.local');

  writeFileSync(credentialsPath, JSON.stringify(playCredentials));
  writeFileSync('functions/.secret.local', formatDotenv({ SMTP_URL, SIGN_IN_HASH_KEY, APP_STORE_PRIVATE_KEY }));
  writeFileSync('functions/.env.local', formatDotenv({ ...variables, PLAY_CREDENTIALS_FILE: credentialsPath }));
}

// Usage: tsx scripts/runWithBackend.ts [--quiet] "COMMAND" [ARGUMENT...]
// Runs COMMAND with the Firebase emulators, an SMTP server and the fake stores, all on loopback.
// Each e-mailed code is printed, unless --quiet is given, which also hides the emulators' log.
import { spawn } from 'node:child_process';
import type { MailMessage } from '@/dev/account/backend/mailServer';
import { startFakeServices } from '@/dev/account/backend/startFakeServices';
import { EMULATOR_PROJECT_ID } from '@/dev/account/emulators';

function printMail({ recipient, text }: MailMessage): void {
  console.log(`\n>>> Mail to ${recipient}: ${text.split('\n')[0]}\n`);
}

async function runWithBackend(command: string, isQuiet: boolean): Promise<void> {
  const backendUrl = await startFakeServices(isQuiet ? undefined : printMail);
  const options = ['--project', EMULATOR_PROJECT_ID, '--only', 'auth,firestore,functions'];
  if (isQuiet) options.push('--log-verbosity', 'SILENT');

  const firebase = spawn('firebase', ['emulators:exec', ...options, command], {
    stdio: 'inherit',
    env: {
      ...process.env,
      DEV_BACKEND_URL: backendUrl,
      EXPO_PUBLIC_DEV_BACKEND_URL: backendUrl,
      // Otherwise Google's libraries look for a cloud metadata server.
      METADATA_SERVER_DETECTION: 'none',
      // The emulator starts a Node process for each concurrent call, by default up to 50.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
  });

  // Ctrl+C reaches the CLI by itself; this process stays until the emulators have stopped.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => firebase.kill('SIGTERM'));
  firebase.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  firebase.on('error', (error) => {
    console.error(`Cannot start the Firebase CLI (${error.message}). The README lists it as a prerequisite.`);
    process.exit(1);
  });
}

const isQuiet = process.argv[2] === '--quiet';
void runWithBackend(process.argv.slice(isQuiet ? 3 : 2).join(' '), isQuiet);

import path from 'node:path';
import { readSettings } from '../config/settings.js';
import { startServer } from '../server.js';
import { stopSignal } from './stopSignal.js';

export default async function serve() {
  const settings = readSettings(process.env);
  const { origin, stop } = await startServer(settings);
  const signalled = stopSignal();
  const command = path.basename(process.argv[1]) === 'cli.js' ? 'node backend/cli.js' : 'npx owner-messaging';
  console.log(`Owner Messaging is at ${origin}/app/

To create a company and its first manager, run this in another terminal:
  ${command} company create --name "Sakura Estate" --manager you@example.com
`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so mail and sign-in codes appear here.');
  await signalled;
  await stop();
}

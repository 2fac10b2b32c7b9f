import { readSettings } from '../config/settings.js';
import { startServer } from '../server.js';

export default async function serve() {
  const settings = readSettings(process.env);
  const { origin, stop } = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  console.log(`Owner Messaging is at ${origin}/app/

To create a company and its first manager, run this in another terminal:
  node backend/cli.js company create --name "Sakura Estate" --manager you@example.com
`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so mail and sign-in codes appear here.');
}

// The real server with an invented company, in memory. A release leaves the demo out.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { stopSignal } from '../backend/commands/stopSignal.js';
import { startServer } from '../backend/server.js';
import { COMPANY, OWNERS } from './portfolio.js';
import { seedDemo } from './seed.js';
import { demoSettings } from './settings.js';

const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'owner-messaging-demo-'));
process.on('exit', () => fs.rmSync(dataDir, { recursive: true, force: true }));
console.log('Inventing two years of a company.');
const { origin, stop } = await startServer(demoSettings(process.env, dataDir), { seed: seedDemo });
const signalled = stopSignal();
console.log(`The demo is at ${origin}/app/

Sign in as the owner with    ${OWNERS[0].email}
or as the manager with       ${COMPANY.manager}   (use a private window to be both at once)

Each sign-in code appears here. Nothing is kept once the demo stops.
`);
await signalled;
await stop();

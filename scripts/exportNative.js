// Bundles the app for iOS and Android, which catches imports that only the web build accepts.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { exportApp } from './webBuild.js';

const output = fs.mkdtempSync(path.join(os.tmpdir(), 'owner-messaging-export-'));
// Hermes's compiler has no Linux build for Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
exportApp(['--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode]);
fs.rmSync(output, { recursive: true });

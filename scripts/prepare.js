// npm runs this after `npm install` and before it packs, which is how an install from a git URL gets the web app.
// `npm ci` is left alone, since setup.js runs that and then builds only what it was asked for.
import { ensureWebBuild } from './webBuild.js';

if (process.env.npm_command !== 'ci') await ensureWebBuild();

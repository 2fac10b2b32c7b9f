import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { eventually } from './eventually.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** The real command, in a process of its own, with only these settings. */
export function commandLine(variables, { program = CLI, cwd } = {}) {
  const options = { cwd, env: { PATH: process.env.PATH, ...variables } };
  return {
    /** Rejects, with what it printed as the message, unless the command succeeds. */
    run: (...args) => promisify(execFile)(process.execPath, [program, ...args], options),

    /** Resolves to `{origin, output, stop}` once it listens. `stop(signal)` resolves to the exit code. */
    async serve() {
      const child = spawn(process.execPath, [program, 'serve'], options);
      // Not 'exit', which can come before the last of the output.
      const exit = once(child, 'close');
      let ended = false;
      child.on('close', () => (ended = true));
      const server = {
        output: '',
        async stop(signal = 'SIGTERM') {
          child.kill(signal);
          return (await exit)[0];
        },
      };
      for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (server.output += text));
      server.origin = await eventually(() => {
        if (ended) throw new Error(server.output);
        return /https?:\/\/\S+(?=\/app\/)/.exec(server.output)?.[0];
      });
      return server;
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { trackProcess } from './shutdown.js';

/** Runs an installed package's command in this terminal, and resolves to its exit code. */
export const runPackageCommand = async (args, env) => {
  const childProcess = spawn('npx', args, { stdio: 'inherit', env: { ...process.env, ...env } });
  const [exitCode] = await once(trackProcess(childProcess), 'exit');
  return exitCode ?? 1;
};

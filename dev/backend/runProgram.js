import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../environment.js';

/** Runs a program of the project's dependencies or of the PATH, and resolves with its exit code. */
export async function runProgram([program, ...programArguments], onStarted, stdio = 'inherit') {
  const PATH = [path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(
    path.delimiter,
  );
  const child = spawn(program, programArguments, {
    cwd: ROOT_DIRECTORY,
    stdio,
    env: { ...process.env, PATH },
  });
  onStarted(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Gives what a command prints, and throws if it fails. */
export async function run(command: string, ...args: string[]) {
  const options = { maxBuffer: Infinity };
  return (await promisify(execFile)(command, args, options)).stdout;
}

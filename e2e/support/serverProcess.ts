/** A development server with its own temporary database, for Jest and Playwright tests. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export interface ServerProcess {
  url: string;
  stopServer(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export async function startServerProcess(): Promise<ServerProcess> {
  const port = await findFreePort();
  const child = spawn(PYTHON_PATH, ['-m', 'dev', '--port', String(port), '--temporary'], {
    cwd: SERVER_DIRECTORY,
    // The server works in Beijing time whatever its machine's zone, so every test runs in another one.
    env: { ...process.env, TZ: 'Europe/London' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => line.startsWith('Server:') && resolve());
    exited.then(([exitCode]) => reject(new Error(`server exited at start with exitCode=${exitCode}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    async stopServer() {
      child.kill('SIGINT');
      await exited;
    },
  };
}

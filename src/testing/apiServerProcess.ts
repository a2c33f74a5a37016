import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Returns the URL of a loopback port that was just closed. */
export async function getUnreachableUrl(): Promise<string> {
  return `http://127.0.0.1:${await findFreePort()}`;
}

/** The Go development server on a free port, with an empty database named after its test runner. */
export class ApiServerProcess {
  url = '';
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'camber-'));
  readonly mailDirectory = path.join(this.directory, 'mail');
  private readonly binaryPath = path.join(this.directory, 'server');
  private environment = process.env;
  private child: ChildProcess | undefined;

  async start(runnerName: string, environment: Record<string, string> = {}): Promise<void> {
    const buildEnvironment = { ...process.env, CGO_ENABLED: '0' };
    execFileSync('go', ['build', '-buildvcs=false', '-ldflags=-s', '-o', this.binaryPath, './dev'], {
      cwd: SERVER_DIRECTORY,
      env: buildEnvironment,
      stdio: 'inherit',
    });
    const listenAddress = `127.0.0.1:${await findFreePort()}`;
    this.url = `http://${listenAddress}`;
    this.environment = {
      ...process.env,
      LISTEN_ADDR: listenAddress,
      PUBLIC_BASE_URL: this.url,
      MEDIA_DIRECTORY: path.join(this.directory, 'media'),
      MAIL_DIRECTORY: this.mailDirectory,
      SCRATCH_DATABASE_SUFFIX: runnerName + (process.env.TEST_DATABASE_SUFFIX ?? ''),
      ...environment,
    };
    await this.spawnProcess(this.environment);
  }

  /** Kills the server, and after downtimeMs starts it again on the same port and data. */
  async restart(downtimeMs = 0): Promise<void> {
    await this.killProcess();
    await sleep(downtimeMs);
    await this.spawnProcess({ ...this.environment, KEEP_SCRATCH_DATABASE: '1' });
  }

  async stop(): Promise<void> {
    await this.killProcess();
    rmSync(this.directory, { recursive: true });
  }

  private async spawnProcess(env: NodeJS.ProcessEnv): Promise<void> {
    this.child = spawn(this.binaryPath, { stdio: 'inherit', env });
    while (!(await fetch(`${this.url}/healthz`).catch(() => null))?.ok) {
      if (this.child.exitCode !== null) throw new Error(`API server exited with code ${this.child.exitCode}`);
      await sleep(100);
    }
  }

  private async killProcess(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }
}

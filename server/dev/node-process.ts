import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs an entry point as a child process with only the given environment, and records its output. */
export class NodeProcess {
  readonly child: ChildProcess;
  /** The exit status, or null if a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  output = '';

  constructor(
    scriptPath: string,
    environment: NodeJS.ProcessEnv,
    preloadPath = 'ts-node/register/transpile-only',
  ) {
    this.child = fork(scriptPath, {
      cwd: join(__dirname, '..'),
      env: { HOST: '127.0.0.1', PORT: '0', NO_COLOR: '1', ...environment },
      execArgv: ['--require', preloadPath],
      silent: true,
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    this.exitCode = once(this.child, 'close').then(([code]) => code as number | null);
  }

  /** Resolves with the server's base URL once it logs that it is listening. */
  waitUntilListening(): Promise<string> {
    return new Promise((resolve, reject) => {
      const matchUrl = (): void => {
        const url = /Listening on (http:\/\/[\d.:]+)\D/.exec(this.output)?.[1];
        if (!url) return;
        this.child.stdout?.off('data', matchUrl);
        resolve(url);
      };
      this.child.stdout?.on('data', matchUrl);
      void this.exitCode.then(() => reject(new Error(`The server exited:\n${this.output}`)));
    });
  }

  async stop(): Promise<void> {
    this.child.kill('SIGTERM');
    await this.exitCode;
  }
}

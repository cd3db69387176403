import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const serverFolder = fileURLToPath(new URL('..', import.meta.url));

/** Waits for a process to print something, and fails with all that it printed if it ends first. */
export function printed(child: ChildProcess, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    let output = '';
    let match: RegExpExecArray | null = null;
    const read = (chunk: Buffer) => {
      if (!match && (match = pattern.exec((output += chunk)))) resolve(match);
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    child.once('error', reject).once('close', () => reject(new Error(output)));
  });
}

/** One of the commands as a real process, with these settings and none of the caller's. */
export class ServerProcess {
  output = '';
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;

  /** @param command What stands for `yuzhny-stol`. By default, this checkout's source. */
  constructor(
    words: string[],
    settings: Record<string, string>,
    command = {
      words: [process.execPath, '--import', 'tsx', 'src/cli/main.ts'],
      cwd: serverFolder,
    },
  ) {
    const [program = '', ...rest] = [...command.words, ...words];
    const env = { PATH: process.env.PATH, PORT: '0', ...settings };
    this.child = spawn(program, rest, { cwd: command.cwd, env });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text) => (this.output += text));
    }
    const abandon = () => this.child.kill('SIGKILL');
    process.once('exit', abandon);
    this.exitCode = once(this.child, 'close').then(([code]) => {
      process.off('exit', abandon);
      return code;
    });
  }

  /** Call it at once: it waits for the origin to be printed. */
  async origin(): Promise<string> {
    return (await printed(this.child, /(?:is at|window) +(http:\S+)\n/))[1]!;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}

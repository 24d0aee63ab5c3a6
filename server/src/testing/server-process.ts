import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

const PATIENCE_MS = 100_000;

/** Settings that the machine running the tests must not pass on to the servers under test. */
const INHERITED = /^(DATA_DIR|DATABASE_URL|HOST|PUBLIC_URL|SMTP_URL|MAIL_FROM|NODE_ENV|npm_.*)$/;

export const cleanEnv = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !INHERITED.test(name)));

/**
 * Starts a server on a free port and reads what it prints, as an operator would. It believes one
 * proxy, so that each test person can come from an address of their own with every limit left on.
 */
export function spawnServer(
  program: string,
  args: string[],
  { env = {}, cwd = process.cwd(), patienceMs = PATIENCE_MS } = {},
) {
  const child = spawn(program, args, { cwd, env: { ...cleanEnv(), PORT: '0', PROXY_COUNT: '1', ...env } });
  const changes = new EventEmitter().setMaxListeners(0);
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      changes.emit('change');
    });
  }
  /** The exit code, once the process and all that share its output have gone. */
  const exited: Promise<number | null> = once(child, 'close').then(([code]) => {
    ended = true;
    changes.emit('change');
    return code;
  });

  async function printed(find: () => string | undefined): Promise<string> {
    const signal = AbortSignal.timeout(patienceMs);
    while (!find()) {
      if (ended || signal.aborted) throw new Error(`The server did not print what was expected:\n${output}`);
      await once(changes, 'change', { signal }).catch(() => {});
    }
    return find()!;
  }

  const codesUsed = new Map<string, number>();
  const server = {
    url: '',
    pid: child.pid!,
    exited,
    output: () => output,
    async ready() {
      server.url = await printed(() => /is running at (\S+)\n/.exec(output)?.[1]);
      return server;
    },
    /** The next code printed for this address that no earlier call has returned. */
    codeFor(email: string) {
      const used = codesUsed.get(email) ?? 0;
      codesUsed.set(email, used + 1);
      return printed(() => output.split(`Sign-in code for ${email}: `)[used + 1]?.match(/^\d{6}/)?.[0]);
    },
    /** The spare code printed with the newest code for this address. */
    spareCodeFor: (email: string) =>
      printed(
        () =>
          output
            .split(`Sign-in code for ${email}: `)
            .slice(1)
            .at(-1)
            ?.match(/Spare code: (\S+)\n/)?.[1],
      ),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
  return server;
}

export type ServerProcess = ReturnType<typeof spawnServer>;

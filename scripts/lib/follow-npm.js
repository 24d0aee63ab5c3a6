import { readFileSync } from 'node:fs';

const CHECK_EVERY_MS = 100;

/**
 * The ids of the processes from this one's parent up to npm.
 * @returns {string}
 */
function lineage() {
  try {
    const [, name, parent] =
      /\((.*)\) . (\d+)/.exec(readFileSync(`/proc/${process.ppid}/stat`, 'utf8')) ?? [];
    if (name === 'sh') return `${process.ppid} ${parent}`;
  } catch {
    // There is no /proc outside Linux.
  }
  return `${process.ppid}`;
}

/**
 * npm runs scripts through a shell, and Debian's passes no signal on. So that ending npm never
 * leaves a server behind, this process sends itself SIGTERM once npm or that shell has gone.
 * @returns {void}
 */
export function followNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const atStart = lineage();
  const timer = setInterval(() => {
    if (lineage() === atStart) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
  }, CHECK_EVERY_MS).unref();
}

import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from './run.js';

const QUEUE = join(ROOT, '.cache/turns');
const HEARTBEAT_MS = 2_000;
/** Tells a holder from a later process that was given the same id. */
const SILENT_FOR_MS = 60_000;

/** @param {string} pid @returns {boolean} */
function isAlive(pid) {
  try {
    process.kill(Number(pid), 0);
    return Date.now() - fs.statSync(join(QUEUE, pid)).mtimeMs < SILENT_FOR_MS;
  } catch {
    return false;
  }
}

/**
 * Lets one process at a time install or build in this checkout. It runs before any package is
 * installed, so it cannot use one. Each process leaves a claim and goes ahead only if it then
 * sees no other living claim, so two can never both go ahead.
 * @param {() => Promise<void>} work
 * @returns {Promise<void>}
 */
export async function inTurn(work) {
  const own = String(process.pid);
  const claim = () => fs.writeFileSync(join(QUEUE, own), 'working');
  const withdraw = () => fs.rmSync(join(QUEUE, own), { force: true });
  fs.mkdirSync(QUEUE, { recursive: true });

  for (let tries = 0; ; tries++) {
    claim();
    if (!fs.readdirSync(QUEUE).some((pid) => pid !== own && isAlive(pid))) break;
    withdraw();
    if (tries === 2) console.log('Waiting for another install or build in this folder…');
    await sleep(100 + Math.random() * 400);
  }

  const heartbeat = setInterval(claim, HEARTBEAT_MS);
  try {
    await work();
  } finally {
    clearInterval(heartbeat);
    withdraw();
  }
}

import { expect, onTestFinished, test, vi } from 'vitest';
import { createReadCounter, READS_PER_MINUTE } from './reads';

test('reads stop at their allowance, for that person only, and start again a minute later', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const countRead = createReadCounter();
  for (let read = 0; read < READS_PER_MINUTE; read++) await countRead('ana');
  await expect(countRead('ana')).rejects.toMatchObject({ status: 429, retryAfterSeconds: 60 });
  await expect(countRead('ben')).resolves.toBeDefined();
  vi.advanceTimersByTime(60_001);
  await expect(countRead('ana')).resolves.toBeDefined();
});

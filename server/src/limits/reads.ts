import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { tooMany } from './allowances';

export const READS_PER_MINUTE = 30_000;

/** Reads are counted in each process: sharing the count would add a write to every one of them. */
export function createReadCounter(): (userId: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: READS_PER_MINUTE, duration: 60 });
  return (userId) =>
    limiter.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw tooMany('requests', msBeforeNext / 1000);
    });
}

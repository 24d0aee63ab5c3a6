import anyAscii from 'any-ascii';
import type { Atlas } from './atlas';
import { keyOf, keysOfWords, withDigraphs, wordsOf } from './name-keys';
import type { Hit } from './names';

export const searchHits = (atlas: Atlas, query: string): Hit[] => {
  const words = wordsOf(query);
  const keys = [
    ...new Set([...keysOfWords(words), keyOf(withDigraphs(query)), keyOf(anyAscii(query))]),
  ].filter(Boolean);
  const bonus = (hits: Hit[], points: number): Hit[] =>
    hits.map((hit) => ({ ...hit, score: hit.score + points }));
  return keys
    .flatMap((key) => [
      ...bonus(atlas.names.exactly(key), key.length <= 3 ? 1 : 2.2),
      ...atlas.names.startingWith(key, 40),
      ...atlas.names.nearSpellings(key).flatMap((near) => bonus(atlas.names.exactly(near.key), -near.cost)),
    ])
    .sort((a, b) => b.score - a.score);
};

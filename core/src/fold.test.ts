import { expect, test } from 'vitest';
import { foldLatin } from './fold';

test.each([
  ['Łódź', 'lodz'],
  ['GIEẞEN, Gießen', 'giessen, giessen'],
  ['Tromsø Ærø Ǿ', 'tromso aero o'],
  ['Đà Nẵng', 'da nang'],
  ['İstanbul Kadıköy', 'istanbul kadikoy'],
  ['Ko\u0308ln', 'koln'],
  ['Ｃａｆé ﬁve', 'cafe five'],
  ['ΡΌΔΟΣ Ρόδος', 'ροδοσ ροδοσ'],
])('folds %s to %s', (text, folded) => {
  expect(foldLatin(text)).toBe(folded);
});

test.each(['パンダ', 'йошкар', '서울', 'दिल्ली', 'เชียงใหม่'])('keeps the marks of %s', (text) => {
  expect(foldLatin(text)).toBe(text);
});

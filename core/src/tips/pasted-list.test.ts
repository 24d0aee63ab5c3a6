import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { checkDraft, draftsFrom, inputsFrom } from './pasted-drafts';
import { readPastedList } from './pasted-list';

const places = (text) =>
  readPastedList(text).flatMap(({ heading, venueName, note }) => (heading ? [] : [[venueName, note]]));

test.each([
  'Ramiro – get the prawns',
  '- Ramiro - get the prawns',
  '• Ramiro: get the prawns',
  '\t•\tRamiro\tget the prawns',
  '* **Ramiro** — get the prawns',
  '- [x] Ramiro—get the prawns',
  '12. Ramiro (get the prawns)',
  '1)Ramiro | get the prawns',
  '3 - Ramiro -- get the prawns',
  '1️⃣ Ramiro\u00a0–\u00a0get  the prawns ',
  '\ufeff☐ Ramiro- get the prawns\r\n\r\n---\r\n',
  '- Ramiro\n    - get the prawns',
  'Ramiro\n\tget the prawns',
])('%j is a place and its note', (text) => expect(places(text)).toEqual([['Ramiro', 'get the prawns']]));

test.each([
  '100 Maneiras',
  '7-Eleven',
  '1.5 Degrees',
  'Pastéis-de-Belém',
  '11:11 Bar',
  '🍕🍕',
  '1908',
  'ร้านเจ๊ไฝ',
  '+55',
  '#1 Noodles',
])('%s is a whole name', (name) =>
  expect(places(`${name}\nZé`)).toEqual([
    [name, ''],
    ['Zé', ''],
  ]),
);

test('headings give categories, and stay in the review unticked', () => {
  const text =
    'Lisbon tips\nWhere to eat\n- Ramiro\n\n## Bars\n1. Park\nBelém:\n- Museu Berardo\n- Torre\nhttps://example.com/t';
  expect(
    draftsFrom(readPastedList(text), [], []).map((draft) => [
      draft.venueName,
      draft.ticked && draft.category,
      draft.note,
    ]),
  ).toEqual([
    ['Lisbon tips', false, ''],
    ['Where to eat', false, ''],
    ['Ramiro', 'eat', ''],
    ['Bars', false, ''],
    ['Park', 'drink', ''],
    ['Belém', false, ''],
    ['Museu Berardo', 'do', ''],
    ['Torre', 'other', 'https://example.com/t'],
  ]);
});

test('a place named twice keeps both notes, and one without a note keeps that of the earlier tip', () => {
  const own = [{ venueKey: 'ze', category: 'drink', note: 'Earlier' }];
  const drafts = draftsFrom(readPastedList('Ramiro – prawns\nRAMIRO! – queue\nZé\nRamrio – steak'), [], own);
  drafts[2].venueName = 'ramiro';
  expect(inputsFrom(drafts, 'lisbon', own)).toMatchObject([
    { venueName: 'Ramiro', note: 'prawns\nqueue\nsteak' },
    { venueName: 'Zé', category: 'drink', note: 'Earlier' },
  ]);
});

test('too much text is refused with its cause, never cut', () => {
  expect(() => readPastedList('Zé\n'.repeat(LIMITS.pastedLines + 1))).toThrow('That list has 501 lines');
  expect(() => readPastedList(`Zé\n\n${'a '.repeat(2_000)}`)).toThrow('Line 3 is too long');
  const [draft] = draftsFrom(readPastedList(`Zé – ${'a'.repeat(281)}`), [], []);
  expect([draft.note.length, checkDraft(draft)]).toEqual([281, 'A note can be at most 280 characters.']);
});

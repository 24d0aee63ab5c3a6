import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestVenues } from './suggestions';
import { venueKey } from './venue-key';
import { groupVenues } from './venues';

const tip = (ownerId, venueName, category = 'eat') => ({
  id: `${ownerId} ${venueName}`,
  ownerId,
  venueName,
  venueKey: venueKey(venueName),
  category,
  note: null,
});

test.each([
  [
    'pasteisdebelem',
    [
      'Pastéis de Belém',
      'PASTEIS DE BELÉM!',
      'Pastéis-de-Belém',
      'Pasteis  de Belem ',
      'Paste\u0301is de Bele\u0301m 🥧',
    ],
  ],
  ['joes', ['Joe’s', "Joe's", 'Joe´s', 'Joeʼs', 'Ｊｏｅ＇ｓ', 'Jo\u00ad\u200des\ufe0f']],
  ['strassesmorlodz', ['Straße Smør Łódź', 'STRAẞE SMØR ŁÓDŹ']],
  ['istanbul', ['İstanbul', 'ıstanbul']],
  ['οκωστασ', ['Ο Κώστας', 'Ο ΚΩΣΤΑΣ']],
  ['パンダ', ['パンダ', 'ﾊﾟﾝﾀﾞ', 'ハ゜ンタ゛']],
  ['ハンダ', ['ハンダ']],
  ['ラーメン', ['ﾗｰﾒﾝ']],
  ['ร้านเจ๊ไฝ', ['ร้าน เจ๊ไฝ']],
  ['مطعمالريف', ['\u200fمطعم الريف']],
  ['чайхана', ['ЧАЙХАНА']],
  ['🍕🍕', ['🍕🍕']],
  ['???', ['???']],
])('the key %s', (key, names) => expect(names.map(venueKey)).toEqual(names.map(() => key)));

test('no name has an empty key, and spaces, signs and invisible characters never change one', () => {
  const letters = fc.array(fc.constantFrom(...'aÉßłΩяパﾀกع7'), { minLength: 1 });
  const noise = fc.array(fc.constantFrom('', ' ', '\u00a0', '-', '!', '’', '\u200d', '\ufe0f', '🍕'));
  fc.assert(
    fc.property(letters, noise, (clean, extras) => {
      expect(venueKey(clean.map((letter, at) => letter + (extras[at] ?? '')).join(''))).toBe(
        venueKey(clean.join('')),
      );
    }),
    { seed: 4 },
  );
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      (name) => !name.trim() || venueKey(name) !== '',
    ),
    { seed: 4 },
  );
});

test('a venue takes its commonest spelling and category, or else the most careful spelling', () => {
  const common = [tip('a', 'ramiro', 'drink'), tip('b', 'ramiro', 'drink'), tip('c', 'Ramiro')];
  expect(groupVenues(common, 'me')).toMatchObject([{ name: 'ramiro', category: 'drink' }]);
  expect(groupVenues([tip('a', 'ﾊﾟﾝﾀﾞ'), tip('b', 'パンダ')], 'me')[0].name).toBe('パンダ');
  expect(
    groupVenues([tip('a', 'Ze Ze'), tip('b', 'ZÉ ZÉ'), tip('c', 'Zé-Zé'), tip('d', 'Zé Zé')], 'me')[0].name,
  ).toBe('Zé Zé');
});

test('grouping keeps every tip, counts distinct friends and ignores the order of writing', () => {
  const anyTip = fc
    .tuple(
      fc.constantFrom('me', 'a', 'b', 'c'),
      fc.constantFrom('Zé', 'ZE', 'Água', 'agua!', 'Bar', '🍕'),
      fc.constantFrom('eat', 'do'),
    )
    .map((parts) => tip(...parts));
  fc.assert(
    fc.property(fc.uniqueArray(anyTip, { selector: (one) => one.ownerId + one.venueKey }), (tips) => {
      const venues = groupVenues(tips, 'me');
      expect(groupVenues([...tips].reverse(), 'me')).toEqual(venues);
      expect(venues.flatMap((venue) => venue.tips)).toHaveLength(tips.length);
      const friendsAt = (key) => tips.filter((one) => one.venueKey === key && one.ownerId !== 'me').length;
      const expected = ['agua', 'bar', 'ze', '🍕']
        .filter((key) => tips.some((one) => one.venueKey === key))
        .sort((a, b) => friendsAt(b) - friendsAt(a));
      expect(venues.map((venue) => [venue.venueKey, venue.friendCount, venue.agreed])).toEqual(
        expected.map((key) => [key, friendsAt(key), friendsAt(key) > 1]),
      );
    }),
    { seed: 4 },
  );
});

const NAMES = [
  'Cervejaria Ramiro',
  'Pastéis de Belém',
  'Torre de Belém',
  'Fábrica Coffee Roasters',
  'Park',
  'パンダ',
];
const KNOWN = NAMES.map((name) => ({ name, venueKey: venueKey(name) }));

test.each([
  ['', NAMES],
  ['pas', ['Pastéis de Belém']],
  ['Pastel de B', ['Pastéis de Belém']],
  ['Pastel de Belém', ['Pastéis de Belém']],
  ['belem', ['Pastéis de Belém', 'Torre de Belém']],
  ['Ramiro', ['Cervejaria Ramiro']],
  ['Ramiro cervejeria', ['Cervejaria Ramiro']],
  ['The Fabrica Coffee Roasters Lisboa', ['Fábrica Coffee Roasters']],
  ['ﾊﾟﾝ', ['パンダ']],
  ['Time Out Market', []],
  ['Parkside Hotel', []],
])('typing “%s” offers what it may mean', (typed, offered) =>
  expect(suggestVenues(KNOWN, typed).map(({ name }) => name)).toEqual(offered),
);

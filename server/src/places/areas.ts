import { keyOf } from './name-keys';
import type { Settlement } from './settlements';
import { TextTable } from './text-table';

/** A country ("US"), region ("US.TX") or county ("US.TX.277"). */
export interface Area {
  code: string;
  name: string;
  keys: string[];
  /** The rows of its best-known places. */
  mainRows: number[];
}

export interface Areas {
  /** A place's country, region and county, as far as they are known. */
  around(place: Settlement): (Area | undefined)[];
  /** The areas that go by this name or abbreviation. */
  named(key: string): Area[];
}

/** Everyday names that the sources lack. */
const OTHER_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates'],
  CD: ['DR Congo', 'DRC', 'Democratic Republic of the Congo'],
  CI: ['Ivory Coast'],
  CN: ['PRC', 'Peoples Republic of China'],
  CZ: ['Czech Republic', 'Česká republika'],
  GB: ['Great Britain', 'Britain'],
  KR: ['Korea', 'Republic of Korea'],
  MM: ['Burma'],
  NL: ['Holland'],
  RU: ['Russian Federation'],
  TR: ['Turkey'],
  US: ['America', 'United States of America'],
  'MX.09': ['CDMX', 'DF'],
};

const keysIn = (code: string, cell: string): string[] => [
  ...cell.split(' '),
  ...(OTHER_NAMES[code] ?? []).map(keyOf),
];

export const isCountry = (area: Area): boolean => area.code.length === 2;
export const isCounty = (area: Area): boolean => area.code.split('.').length === 3;

export function readAreas(): Areas {
  const table = new TextTable('areas');
  const areas = new Map<string, Area | undefined>();

  function areaAt(row: number): Area {
    const [code = '', name = '', keys = '', mainRows = ''] = table.cells(row);
    return {
      code,
      name,
      keys: keysIn(code, keys),
      mainRows: mainRows ? mainRows.split(' ').map(Number) : [],
    };
  }

  function withCode(code: string): Area | undefined {
    if (!areas.has(code)) {
      const { from, to } = table.rowsStartingWith(`${code}\t`);
      areas.set(code, from < to ? areaAt(from) : undefined);
    }
    return areas.get(code);
  }

  let byKey: Map<string, string[]> | undefined;
  function indexByKey(): Map<string, string[]> {
    const index = new Map<string, string[]>();
    for (let row = 0; row < table.rowCount; row++) {
      const [code = '', , keys = ''] = table.cells(row);
      for (const key of keysIn(code, keys)) index.set(key, [...(index.get(key) ?? []), code]);
    }
    return index;
  }

  return {
    around: ({ admin }) => [1, 2, 3].map((depth) => withCode(admin.slice(0, depth).join('.'))),
    named: (key) => (byKey ??= indexByKey()).get(key)?.flatMap((code) => withCode(code) ?? []) ?? [],
  };
}

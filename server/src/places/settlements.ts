import { type Correction, readCorrections } from './curated';
import type { Position } from './distance';
import { TextTable } from './text-table';

/** A city, town, village or district: one row of the bundled table. */
export interface Settlement extends Position {
  row: number;
  id: number;
  name: string;
  population: number;
  /** The GeoNames feature code without "PPL": C for a capital, X for a section of a city. */
  feature: string;
  /** The country code, then four levels of administrative codes, any of which may be empty. */
  admin: string[];
}

export interface Settlements {
  /** How likely each row is to be the one meant. One point is about ten times as likely. */
  weights: Float32Array;
  corrections: Map<number, Correction>;
  at(row: number): Settlement;
  withId(id: number): Settlement | undefined;
  withAtLeast(population: number): Settlement[];
}

// Some well-known places are listed with no population.
const POPULATION_FLOOR = 500;

/** Lifts a famous village past its larger namesakes, and a famous city only a little. */
const destinationBonus = (weight: number): number => Math.max(0.4, (6.6 - weight) / 2);

// The source marks vowel length and the like in names from these countries' scripts. Travellers never do.
const TRANSLITERATED =
  /^(?:AE|AF|BD|BH|DJ|EG|ET|GR|IL|IN|IQ|IR|JO|JP|KP|KR|KW|LB|LY|MM|NP|OM|PK|PS|QA|SA|SD|SY|YE)/;

const everydaySpelling = (name: string, admin: string): string =>
  TRANSLITERATED.test(admin) ? name.normalize('NFD').replace(/\p{M}/gu, '') : name;

export function readSettlements(): Settlements {
  const table = new TextTable('places');
  const ids = table.wholeNumbers(0);
  const populations = table.wholeNumbers(1);
  const nameCounts = table.wholeNumbers(2);

  const byId = new Map(readCorrections().map((correction) => [correction.id, correction]));
  const corrections = new Map<number, Correction>();
  const weights = new Float32Array(table.rowCount);
  for (let row = 0; row < weights.length; row++) {
    const correction = byId.get(ids[row]!);
    if (correction) corrections.set(row, correction);
    // A place that has names in many languages is known abroad, whatever its size.
    const weight = 0.8 * Math.log10((populations[row]! + POPULATION_FLOOR) * (nameCounts[row]! + 3));
    weights[row] = weight + (correction?.isDestination ? destinationBonus(weight) : 0);
  }

  function at(row: number): Settlement {
    const [id, population, , feature = '', name = '', lat, lng, admin = ''] = table.cells(row);
    return {
      row,
      id: Number(id),
      name: corrections.get(row)?.name ?? everydaySpelling(name, admin),
      population: Number(population),
      feature,
      lat: Number(lat),
      lng: Number(lng),
      admin: admin.split('.'),
    };
  }

  return {
    weights,
    corrections,
    at,
    withId(id) {
      const row = ids.indexOf(id);
      return row < 0 ? undefined : at(row);
    },
    // The table is sorted by population.
    withAtLeast: (population) =>
      Array.from({ length: populations.findIndex((size) => size < population) }, (_, row) => at(row)),
  };
}

// Remakes the bundled tables in data/places from their public sources. See docs/places.md.
import { writeFileSync } from 'node:fs';
import { brotliCompressSync, constants } from 'node:zlib';
import { serverFile } from '../src/paths';
import { airportNames } from './places/airports';
import { areaRows } from './places/areas';
import { nameRows, namesOf } from './places/names';
import { installSources, readSourcePlaces } from './places/sources';
import { unlistedNames } from './places/unlisted';

function writeTable(name: string, rows: (string | number)[][]): void {
  const text = rows.map((row) => `${row.join('\t')}\n`).join('');
  const packed = brotliCompressSync(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } });
  writeFileSync(serverFile(`data/places/${name}.tsv.br`), packed);
  console.log(`${name}: ${rows.length} rows, ${packed.length} bytes`);
}

installSources();
const places = readSourcePlaces();

writeTable(
  'places',
  places.map(({ id, population, alternates, feature, name, lat, lng, admin }) => [
    id,
    population,
    alternates.length,
    feature.slice('PPL'.length),
    name,
    lat,
    lng,
    admin.join('.'),
  ]),
);
writeTable('areas', areaRows(places));
const names = places.flatMap(namesOf);
writeTable('names', nameRows([...names, ...unlistedNames(places, names), ...airportNames(places)]));

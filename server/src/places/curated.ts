import { readFileSync } from 'node:fs';
import { serverFile } from '../paths';

/** A row of data/places/curated.tsv, whose columns docs/places.md explains. */
export interface Correction {
  id: number;
  name: string;
  fame: number;
  /** Every place with this administrative code, within this distance, is a district of the city. */
  extent: { admin: string; km: number } | undefined;
  /** The id of the city that it is a district of. Its own id keeps it apart. */
  cityId: number | undefined;
  aliases: string[];
  /** Islands, districts and resorts that it stands for. */
  covers: string[];
}

const listIn = (cell = ''): string[] => cell.split(', ').filter(Boolean);

export function readCorrections(): Correction[] {
  const [, ...lines] = readFileSync(serverFile('data/places/curated.tsv'), 'utf8').trimEnd().split(/\r?\n/);
  return lines.map((line) => {
    const [id, name = '', fame, extent = '', cityId, aliases, covers] = line.split('\t');
    const [admin, km] = extent.split(' ');
    return {
      id: Number(id),
      name,
      fame: Number(fame ?? 0),
      extent: admin ? { admin, km: Number(km) } : undefined,
      cityId: cityId ? Number(cityId) : undefined,
      aliases: listIn(aliases),
      covers: listIn(covers),
    };
  });
}

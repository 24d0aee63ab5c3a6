import { readFileSync } from 'node:fs';
import { serverFile } from '../paths';

/** A row of data/places/curated.tsv, whose columns docs/places.md explains. */
export interface Correction {
  id: number;
  name: string;
  /** Travellers know it better than its size suggests. */
  isDestination: boolean;
  /** Every place under one of these administrative codes, and this near, is a district of the city. */
  extent: { admins: string[]; km: number } | undefined;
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
    const [id, name = '', destination, extent = '', cityId, aliases, covers] = line.split('\t');
    const [km, ...admins] = extent.split(' ');
    return {
      id: Number(id),
      name,
      isDestination: destination === 'yes',
      extent: km ? { admins, km: Number(km) } : undefined,
      cityId: cityId ? Number(cityId) : undefined,
      aliases: listIn(aliases),
      covers: listIn(covers),
    };
  });
}

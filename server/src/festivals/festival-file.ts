import { createHash } from 'node:crypto';
import { festivalIdSchema } from '@timeline/core/festivals/schemas';
import { foldLatin } from '@timeline/core/fold';
import { LIMITS } from '@timeline/core/limits';
import type { Place } from '@timeline/core/places/schemas';
import { spanLength } from '@timeline/core/spans';
import { lineOfText } from '@timeline/core/text';
import { z } from 'zod';
import { OperatorError } from '../operator-error';
import type { Gazetteer } from '../places/gazetteer';
import type { Edition } from './bundled';
import { typedDaySchema } from './typed-day';

const entrySchema = z
  .strictObject({
    id: z.string().trim().pipe(festivalIdSchema).nullish(),
    name: lineOfText('A name', LIMITS.festivalName),
    city: lineOfText('A city', LIMITS.placeQuery).nullish(),
    placeId: z.coerce.string().trim().nullish(),
    startDate: typedDaySchema,
    endDate: typedDaySchema,
  })
  .refine((entry) => entry.startDate <= entry.endDate, {
    path: ['endDate'],
    error: 'It is before startDate.',
    abort: true,
  })
  .refine((entry) => !(spanLength(entry) > LIMITS.tripDays), {
    path: ['endDate'],
    error: `A festival can last ${LIMITS.tripDays} days.`,
  });

export const fullName = ({ name, region, country }: Place): string =>
  [name, region, country].filter(Boolean).join(', ');

/** A search's best guess is not good enough for a list that everyone sees: the name must fit one city alone. */
function cityOf(gazetteer: Gazetteer, { city, placeId }: z.infer<typeof entrySchema>): Place {
  if (placeId) {
    const place = gazetteer.find(placeId);
    if (!place) throw new OperatorError(`placeId: no city has the id ${placeId}.`);
    return place;
  }
  if (!city) throw new OperatorError('Give "city", such as "Lisbon, Portugal", or "placeId".');
  const found = gazetteer.search(city);
  const typed = foldLatin(city.split(',')[0]!.trim());
  const named = found.filter((place) => foldLatin(place.matched ?? place.name) === typed);
  if (named.length === 1) return named[0]!;
  if (found.length === 0) throw new OperatorError(`city: no city is called "${city}".`);
  const choices = (named.length > 0 ? named : found).map((place) => `${place.id} (${fullName(place)})`);
  throw new OperatorError(
    `city: "${city}" is not the name of exactly one city. Add its country, or give "placeId": ${choices.join('; ')}.`,
  );
}

function editionOf(gazetteer: Gazetteer, given: unknown): Edition {
  const { data: entry, error } = entrySchema.safeParse(given, { reportInput: true });
  if (error) {
    const problems = error.issues.map(({ path, message, input }) =>
      path.length === 0
        ? `${message}.`
        : `${path.join('.')}${typeof input === 'string' ? ` "${input.slice(0, 40)}"` : ''}: ${message}`,
    );
    throw new OperatorError(problems.join(' '));
  }
  const { name, startDate, endDate } = entry;
  const placeId = cityOf(gazetteer, entry).id;
  // The days are no part of the id, so that importing corrected dates keeps everyone's marks.
  const identity = [foldLatin(name), placeId, startDate.slice(0, 4)].join('\n');
  const id = entry.id ?? createHash('sha256').update(identity).digest('hex').slice(0, 16);
  return { id, name: name.normalize('NFC'), placeId, startDate, endDate };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not JSON in UTF-8: ${(error as Error).message}`);
  }
}

/** Every festival in an operator's file, or an error that lists each entry in need of mending. */
export function readFestivalFile(gazetteer: Gazetteer, text: string): Edition[] {
  const entries = parseJson(text);
  if (!Array.isArray(entries) || entries.length === 0)
    throw new OperatorError(
      'The file must hold a list of festivals: [{ "name", "city", "startDate", "endDate" }].',
    );
  if (entries.length > LIMITS.festivalsPerFile)
    throw new OperatorError(
      `A file can hold ${LIMITS.festivalsPerFile} festivals and this one has ${entries.length}. Split it.`,
    );

  const editions = new Map<string, Edition>();
  const problems: string[] = [];
  entries.forEach((entry, index) => {
    try {
      const edition = editionOf(gazetteer, entry);
      if (editions.has(edition.id))
        throw new OperatorError(
          `It repeats an earlier ${edition.name}. If both are meant, give each its own "id".`,
        );
      editions.set(edition.id, edition);
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      problems.push(`Festival ${index + 1}: ${error.message}`);
    }
  });
  if (problems.length > 0) throw new OperatorError([...problems, 'Nothing was imported.'].join('\n'));
  return [...editions.values()];
}

import { z } from 'zod';

/**
 * A backup is gzipped text: this header as JSON on the first line, then a line for each row,
 * `<table><tab><the row as JSON>`. It depends on neither the engine nor its version.
 */
export const headerSchema = z.object({
  format: z.literal('friends-timeline-backup'),
  /** How many migrations had made the schema that the rows fit. */
  migrations: z.int().positive(),
  tables: z.array(z.string()),
});

export type Header = z.infer<typeof headerSchema>;

/** Some line readers also break at the two Unicode separators, which JSON leaves bare. */
export function rowLine(table: string, row: string): string {
  return `${table}\t${row.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;
}

export function readRowLine(line: string): { table: string; row: string } {
  const tab = line.indexOf('\t');
  return { table: line.slice(0, tab), row: line.slice(tab + 1) };
}

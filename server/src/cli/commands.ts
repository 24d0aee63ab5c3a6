import type { Settings } from '../settings';

export type RunCommand = (settings: Settings, ...args: string[]) => Promise<void>;

export interface Command {
  /** The names of its arguments, all of them required. */
  args?: string[];
  summary: string;
  /** Loaded on demand, so that a command pays only for its own code. */
  load: () => Promise<RunCommand>;
}

export const COMMANDS: Record<string, Command> = {
  serve: {
    summary: 'Serve the API and the web app (the default)',
    load: async () => (await import('./serve')).serve,
  },
  'import-festivals': {
    args: ['file'],
    summary: 'Add or correct festivals from a JSON file',
    load: async () => (await import('../festivals/import')).importFestivals,
  },
  demo: {
    summary: 'Serve a made-up circle of friends, from a DATA_DIR that holds no real accounts',
    load: async () => (await import('./demo')).demo,
  },
  backup: {
    args: ['file'],
    summary: 'Write the whole database to a new file',
    load: async () => (await import('./keep-data')).backUpToFile,
  },
  restore: {
    args: ['file'],
    summary: 'Fill a database that has no accounts from a backup',
    load: async () => (await import('./keep-data')).restoreFromFile,
  },
  'move-to-postgres': {
    summary: 'Copy the embedded database in DATA_DIR to the server in DATABASE_URL',
    load: async () => (await import('./keep-data')).moveToPostgres,
  },
};

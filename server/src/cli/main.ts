import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';
import { COMMANDS } from './commands';

const usageOf = (name: string): string =>
  [name, ...(COMMANDS[name]?.args ?? []).map((arg) => `<${arg}>`)].join(' ');

const HELP = [
  'Usage: friends-timeline [command]',
  '',
  ...Object.entries(COMMANDS).map(([name, { summary }]) => `  ${usageOf(name).padEnd(26)}${summary}`),
  '',
  'Settings are environment variables, such as PORT, HOST, DATA_DIR and DATABASE_URL. See docs/running.md.',
].join('\n');

async function main([name = 'serve', ...args]: string[]): Promise<void> {
  if (name === 'help' || [name, ...args].some((arg) => arg === '--help' || arg === '-h'))
    return console.log(HELP);
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command) throw new OperatorError(`There is no command "${name}".\n\n${HELP}`);
  if (args.length !== (command.args?.length ?? 0))
    throw new OperatorError(`Usage: friends-timeline ${usageOf(name)}`);
  const settings = readSettings(process.env);
  await (
    await command.load()
  )(settings, ...args);
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}

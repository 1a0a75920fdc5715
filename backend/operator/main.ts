import { operatorVariables, readEnvironment } from '../environment';
import { openStore } from '../postgres/open-store';
import { runCommand } from '../run-command';
import { COMMANDS, type Command } from './commands';

const USAGE = [
  'Usage: npm run operator COMMAND',
  ...Object.entries(COMMANDS).map(
    ([name, { operands, summary }]) => `  ${[name, ...operands].join(' ')}\n      ${summary}`,
  ),
].join('\n\n');

const takes = ({ operands }: Command, count: number) =>
  count <= operands.length && operands.slice(count).every((operand) => operand.startsWith('['));

runCommand(async () => {
  const [name = 'help', ...operands] = process.argv.slice(2);
  if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command || !takes(command, operands.length)) throw new Error(USAGE);

  let disconnect = async () => {};
  async function connect() {
    const { database, store } = await openStore(readEnvironment(operatorVariables).DATABASE_URL);
    disconnect = database.close;
    return store;
  }
  console.log(await command.run(connect, ...operands));
  await disconnect();
});

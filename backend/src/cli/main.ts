import { assertDirectoryOwner, readDirectoryId } from '../installation/directoryBinding.ts';
import { createLogger } from '../platform/createLogger.ts';
import { createPostgresContext } from '../postgresContext.ts';
import { exitWithError, loadSettings } from '../platform/processLifecycle.ts';
import { importLayerCommand } from './importLayerCommand.ts';
import { createAccountCommand, resetPasswordCommand } from './accountCommands.ts';
import { listLayersCommand, removeLayerCommand, editLayerCommand } from './sharedLayerCommands.ts';
import { addTileSourceCommand } from './addTileSourceCommand.ts';
import { adoptDirectoryCommand, backupCommand, restoreCommand } from './storageCommands.ts';

const COMMANDS = [
  importLayerCommand,
  addTileSourceCommand,
  listLayersCommand,
  editLayerCommand,
  removeLayerCommand,
  createAccountCommand,
  resetPasswordCommand,
  backupCommand,
  restoreCommand,
  adoptDirectoryCommand,
];

async function runCommand([commandName = '--help', ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  const usageText = (command ? [command] : COMMANDS).map(({ usage }) => `npm run admin -- ${usage}`).join('\n');
  if ([commandName, ...commandArguments].includes('--help')) return console.log(usageText);
  if (!command) throw new Error(`Unknown command "${commandName}". Usage:\n${usageText}`);
  const settings = loadSettings();
  if (!process.env.DATA_DIRECTORY && !(await readDirectoryId(settings.dataDirectory)))
    throw new Error(`DATA_DIRECTORY is not set, and no server uses its default, ${settings.dataDirectory}.`);
  const logger = createLogger('warn');
  if ('runOnStorage' in command) return command.runOnStorage(settings, commandArguments, logger);
  await assertDirectoryOwner(settings.dataDirectory);
  const context = await createPostgresContext(settings, logger);
  await command.run(context, commandArguments).finally(context.close);
}

await runCommand(process.argv.slice(2)).catch(exitWithError);

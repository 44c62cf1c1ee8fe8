import { readEnvironment } from '../environment.js';
import { settingsSchema } from '../settings.js';
import { CommandError, runCommand } from './command.js';
import { backUpData } from './dataBackup.js';

await runCommand(async () => {
  const [outputDirectory, ...extraArguments] = process.argv.slice(2);
  if (!outputDirectory || outputDirectory.startsWith('-') || extraArguments.length > 0) {
    throw new CommandError('Usage: npm run backup -- <output directory>');
  }
  const { DATA_DIRECTORY } = readEnvironment(settingsSchema.pick({ DATA_DIRECTORY: true }));
  await backUpData(DATA_DIRECTORY, outputDirectory);
  return `Backed up ${DATA_DIRECTORY} to ${outputDirectory}.`;
});

import { statSync } from 'node:fs';
import { Command } from 'commander';
import { createBackup } from '../../backup/create.ts';
import type { Tally } from '../../backup/format.ts';
import { restoreBackup } from '../../backup/restore.ts';
import { OperatorError, reasonOf } from '../../operator-error.ts';
import { locationOf, readSettings } from '../settings.ts';

function describe({ accounts, rows, files }: Tally): string {
  return `accounts: ${accounts}, rows: ${rows}, photos: ${files}`;
}

export const backupCommand = new Command('backup')
  .description('save accounts, content and photos to one file; the server may be running')
  .argument('<file>', 'the file to write, such as club.tar.gz')
  .option('--force', 'replace the file if it exists')
  .action(async (file: string, { force }: { force?: boolean }) => {
    const existing = statSync(file, { throwIfNoEntry: false });
    if (existing && !existing.isFile()) throw new OperatorError(`${file} is not a plain file.`);
    if (existing?.size && !force) {
      throw new OperatorError(`${file} exists. Choose another name, or add --force to replace it.`);
    }
    const tally = await createBackup(locationOf(readSettings(process.env)), file).catch(
      (cause: Error) => {
        if (cause instanceof OperatorError) throw cause;
        throw new OperatorError(`Cannot back up to ${file}: ${reasonOf(cause)}`, { cause });
      },
    );
    console.log(`Saved ${file} (${describe(tally)}).`);
  });

export const restoreCommand = new Command('restore')
  .description('load a backup into either kind of database; stop the server first')
  .argument('<file>', 'a file made by "backup", with this release or an earlier one')
  .option('--force', 'replace the data that is there')
  .action(async (file: string, { force }: { force?: boolean }) => {
    const location = locationOf(readSettings(process.env));
    const tally = await restoreBackup(location, file, { overwrite: force ?? false });
    console.log(`Restored ${file} (${describe(tally)}).`);
  });

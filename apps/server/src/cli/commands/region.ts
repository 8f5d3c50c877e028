import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { cleanLine } from '@car-meet-map/contract/text';
import { Presets, SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { BUNDLED } from '../../geo/bundled.ts';
import { downloadExtract } from '../../geo/import/download.ts';
import { elevationFromFiles, elevationFromServer } from '../../geo/import/elevation.ts';
import { importRegion, type ImportReport, type Progress } from '../../geo/import/import-region.ts';
import {
  changeRegions,
  installedRegions,
  publishDraft,
  regionsFolder,
  removeRegions,
} from '../../geo/install.ts';
import { OperatorError } from '../../operator-error.ts';
import { readSettings } from '../settings.ts';

const PICKED_UP = 'A running server notices within a minute.';

interface AddOptions {
  osm: string;
  elevation?: string;
  downloadElevation?: boolean;
}

const root = (): string => regionsFolder(readSettings(process.env).DATA_DIR);

async function add(typedName: string, options: AddOptions): Promise<void> {
  const name = cleanLine(typedName);
  if (!name) throw new OperatorError('Give the region a name.');
  const downloaded = options.downloadElevation
    ? elevationFromServer(readSettings(process.env).TERRAIN_URL)
    : undefined;
  const elevation = options.elevation ? await elevationFromFiles(options.elevation) : downloaded;

  const bar = new SingleBar(
    { format: '{bar} {percentage}% {step}', noTTYOutput: true, notTTYSchedule: 5000 },
    Presets.shades_classic,
  );
  const progress: Progress = (step, share) => bar.update(share, { step });
  bar.start(1, 0, { step: 'Starting' });
  const report = await changeRegions(root(), async (draft) => {
    const copy = join(draft, 'download.osm.pbf');
    const osmFile = /^https?:\/\//i.test(options.osm)
      ? await downloadExtract(options.osm, copy, progress)
      : options.osm;
    const imported = await importRegion({ name, osmFile, elevation }, draft, progress);
    await rm(copy, { force: true });
    await publishDraft(root(), imported.facts);
    return imported;
  }).finally(() => bar.stop());
  console.log(`${name} is installed. ${PICKED_UP}${elevationNote(report)}`);
}

function elevationNote({ facts, missingElevation }: ImportReport): string {
  if (missingElevation.length === 0) return '';
  const effect = facts.hasElevation ? 'routes there' : 'its routes';
  return `\nThere is no elevation for ${missingElevation.join(', ')}, so ${effect} have no charts. Add it again with --elevation or --download-elevation to get them.`;
}

async function list(): Promise<void> {
  const bundled = { ...BUNDLED, name: `${BUNDLED.name} (bundled)`, hasElevation: true };
  for (const { name, bounds, hasElevation } of [...(await installedRegions(root())), bundled]) {
    const box = bounds.map((degrees) => degrees.toFixed(2)).join(', ');
    console.log(`${name}\t${box}\t${hasElevation ? 'with' : 'no'} elevation`);
  }
}

async function remove(name: string): Promise<void> {
  if (!(await changeRegions(root(), () => removeRegions(root(), cleanLine(name))))) {
    throw new OperatorError(
      `No added region is called ${name}. "region list" shows them; the bundled one stays.`,
    );
  }
  console.log(`${name} is removed. ${PICKED_UP}`);
}

export const regionCommand = new Command('region').description(
  'manage the areas that have streets, places and routing',
);

regionCommand
  .command('add')
  .argument('<name>', 'what the map and search call it, such as Andorra')
  .description('import an OpenStreetMap extract, replacing a region of the same name')
  .requiredOption('--osm <file or URL>', 'an .osm.pbf extract')
  .option('--elevation <file or folder>', 'SRTM tiles: .hgt, .hgt.zip or .hgt.gz')
  .addOption(
    new Option('--download-elevation', 'fetch the needed tiles from TERRAIN_URL').conflicts(
      'elevation',
    ),
  )
  .action(add);
regionCommand.command('list').description('show the installed regions').action(list);
regionCommand
  .command('remove')
  .argument('<name>', 'as shown by "region list"')
  .description('remove a region; saved routes keep their paths')
  .action(remove);

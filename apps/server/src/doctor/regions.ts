import { existsSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { BUNDLED } from '../geo/bundled.ts';
import { installedRegions, regionsFolder } from '../geo/install.ts';
import { atlasFile, routingFolder, type Region } from '../geo/region.ts';
import { ENGINE_NEEDS } from '../geo/routing/build-graph.ts';
import { reasonOf } from '../operator-error.ts';
import { failed, note, ok, type Finding } from './finding.ts';

const ADD = 'car-meet-map region add NAME --osm FILE_OR_URL --download-elevation';

export async function checkRegions(dataDir: string): Promise<Finding> {
  try {
    await import('@valhallajs/valhallajs');
  } catch (error) {
    return failed(`The routing engine does not load: ${reasonOf(error)}.`, ENGINE_NEEDS);
  }
  const root = regionsFolder(dataDir);
  let regions: Region[];
  try {
    regions = existsSync(root) ? await installedRegions(root) : [];
  } catch (error) {
    const mend = `Delete the broken folder in ${root}, then: ${ADD}`;
    return failed(`A region cannot be read: ${reasonOf(error)}.`, mend);
  }
  const broken = regions.find((region) => !isWhole(region));
  if (broken) return failed(`${broken.name} has lost some of its files.`, `Add it again: ${ADD}`);
  if (regions.length === 0) {
    return note(`Only ${BUNDLED.name} has streets and routing.`, `Add your area: ${ADD}`);
  }
  return ok(`${regions.map(({ name }) => name).join(', ')} and the bundled ${BUNDLED.name}.`);
}

function isWhole({ folder }: Region): boolean {
  try {
    using atlas = new DatabaseSync(atlasFile(folder), { readOnly: true });
    atlas.prepare('select 1 from tiles limit 1').get();
    return existsSync(routingFolder(folder));
  } catch {
    return false;
  }
}

// npm runs this before it packs or installs this folder, and also after installing its dependencies.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { join } from 'node:path';
import { notePackagesInstalled } from './setup/project.js';
import { ROOT } from './setup/run.js';

const { INIT_CWD = ROOT, npm_command, npm_config_global } = process.env;
const onlyDependencies =
  ['ci', 'install'].includes(npm_command) &&
  npm_config_global !== 'true' &&
  realpathSync(INIT_CWD) === realpathSync(ROOT);

if (onlyDependencies) {
  notePackagesInstalled();
} else {
  // How the caller installs us must not decide how we install our own tools.
  for (const setting of ['global', 'prefix', 'location', 'dry_run', 'install_links', 'json']) {
    delete process.env[`npm_config_${setting}`];
  }
  const build = [join(ROOT, 'scripts/run.js'), 'node', join(ROOT, 'scripts/build-release.js')];
  // Scripts read the tarball's name from the output of `npm pack`, so ours goes to stderr.
  process.exitCode = spawnSync(process.execPath, build, { stdio: [0, 2, 2] }).status ?? 1;
}

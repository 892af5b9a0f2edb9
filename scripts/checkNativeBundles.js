// Exporting catches imports that only the web accepts. Bytecode needs a compiler that Arm Linux lacks.
import { exportApp, readProductionSources } from './exportApp.js';

const OUTPUT_DIRECTORY = 'build/native';

exportApp([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
for (const [bundleName, sources] of await readProductionSources(OUTPUT_DIRECTORY)) {
  console.log(`${bundleName}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

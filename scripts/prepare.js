// npm runs this before it packs the project, also for an install from a git URL, and after every install
// in the checkout itself, which needs no build.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const installsHere = project === process.cwd() && !['pack', 'publish', 'exec', 'link'].includes(command);

// stdout is left to `npm pack`, which names the package there.
if (!installsHere) execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });

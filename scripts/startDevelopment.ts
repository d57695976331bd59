/** Starts the API, Metro and the browser preview, and stops them together. */

import concurrently from 'concurrently';
import {spawnSync} from 'node:child_process';

const PYTHON_ARGUMENTS = ['-C', 'server', 'run', 'python'];

const SERVICES = [
  {
    name: 'Preview',
    url: 'http://localhost:3000',
    command: 'webpack serve --mode development',
  },
  {
    name: 'API',
    url: 'http://localhost:8000',
    command: `poetry ${PYTHON_ARGUMENTS.join(' ')} -m dev.main`,
  },
  {
    name: 'Metro',
    url: 'http://localhost:8081',
    command: 'react-native start --no-interactive',
  },
];

/** Returns whether the server's Python succeeded. */
function runPython(
  pythonArguments: string[],
  stdio: 'ignore' | 'inherit',
): boolean {
  return (
    spawnSync('poetry', [...PYTHON_ARGUMENTS, ...pythonArguments], {stdio})
      .status === 0
  );
}

if (!runPython(['-c', 'import standboard'], 'ignore')) {
  console.error(
    "The server's packages are missing: install Poetry, then run `poetry -C server install`.",
  );
  process.exit(1);
}
if (!runPython(['-m', 'dev.prepare'], 'inherit')) {
  process.exit(1);
}

SERVICES.forEach(({name, url}) => console.log(`${name.padEnd(8)} ${url}`));
console.log('Press Ctrl-C to stop.\n');
concurrently(SERVICES, {killOthersOn: ['success', 'failure']}).result.catch(
  () => {
    process.exitCode = 1;
  },
);

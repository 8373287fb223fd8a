import { EXPO_ENVIRONMENT, runProcess, runScript } from '../../scripts/processes';

// The browser build that acceptance tests and screenshots drive. `--dev` keeps React's warnings.
process.chdir('dev');
runScript(() =>
  runProcess('expo', ['export', '--platform', 'web', '--dev', '--no-minify'], EXPO_ENVIRONMENT),
);

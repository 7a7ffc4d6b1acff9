import { readFileSync } from 'node:fs';

import { replayTrace, traceSchema } from './replayTrace';

const tracePaths = process.argv.slice(2);
if (tracePaths.length === 0) {
  console.error('Usage: npm run replay -- FILE...');
  process.exitCode = 2;
}

for (const tracePath of tracePaths) {
  try {
    const trace = traceSchema.parse(JSON.parse(readFileSync(tracePath, 'utf8')));
    console.log(JSON.stringify(replayTrace(trace)));
  } catch (error) {
    console.error(`${tracePath}: ${String(error)}`);
    process.exitCode = 1;
    break;
  }
}

import {availableParallelism} from 'node:os';
import {chosenFiles, runFiles} from '../../dev/testing/runFiles.js';

// Each holds database connections, of which PostgreSQL allows 100 by default.
const MOST_PROCESSES = 4;

process.exitCode = await runFiles(chosenFiles(import.meta.dirname), {
  processes: Math.min(availableParallelism() + 1, MOST_PROCESSES),
});

import {parentPort, workerData} from 'node:worker_threads';
import {Refusal} from '@punchwell/rules/refusal';
import {readStaffList} from './read.js';

try {
  parentPort.postMessage({list: await readStaffList(workerData)});
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({code: error.code, details: error.details});
}

import workerpool from 'workerpool';
import {loadPipeline} from './pipeline.js';

workerpool.worker({analyse: await loadPipeline(), pid: () => process.pid});

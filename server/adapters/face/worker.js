import workerpool from 'workerpool';
import {loadPipeline} from './pipeline.js';

const analyse = await loadPipeline();

// A terminal or a service manager signals the whole process group. The server
// ends this process itself, once the checks under way have been answered.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});

workerpool.worker({
  pid: () => process.pid,
  analyse(jpeg, options) {
    workerpool.workerEmit({pid: process.pid});
    return analyse(jpeg, options);
  },
});

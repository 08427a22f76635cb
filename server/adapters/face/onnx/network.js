import ort from 'onnxruntime-node';
import {createGraph} from './graph.js';

// One thread each: photos are spread over processes, which scales better.
const SESSION_OPTIONS = {intraOpNumThreads: 1, logSeverityLevel: 3};

/**
 * Compiles a network that looks at one square picture.
 *
 * @param {number} size the picture's side in pixels
 * @param {Function} build adds the layers to a graph and resolves to its outputs' names
 * @returns `chip`, the picture to draw into, and `run()`, which resolves to the outputs for it
 */
export async function compileNetwork(size, build) {
  const shape = [1, 3, size, size];
  const graph = createGraph(shape);
  const outputs = await build(graph);
  const session = await ort.InferenceSession.create(
    graph.encode(outputs),
    SESSION_OPTIONS,
  );
  const planes = new Float32Array(3 * size * size);
  const feeds = {[graph.input]: new ort.Tensor('float32', planes, shape)};

  return {
    chip: {size, planes},
    async run() {
      const results = await session.run(feeds);
      return outputs.map(name => results[name].data);
    },
  };
}

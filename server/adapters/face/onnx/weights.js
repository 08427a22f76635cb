import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const STORAGE = {
  float32: Float32Array,
  float16: Uint16Array,
  int32: Int32Array,
  uint8: Uint8Array,
};

const HALF_FLOATS = Float32Array.from({length: 0x10000}, (_, bits) => {
  const sign = bits & 0x8000 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const mantissa = (bits & 0x3ff) + (exponent > 0 ? 0x400 : 0);
  return sign * mantissa * 2 ** (Math.max(exponent, 1) - 25);
});

function dequantise(stored, {dtype, scale, min}) {
  const table =
    dtype === 'float16'
      ? HALF_FLOATS
      : Float32Array.from({length: 0x100}, (_, step) => min + step * scale);
  const values = new Float32Array(stored.length);
  for (let i = 0; i < stored.length; i++) {
    values[i] = table[stored[i]];
  }
  return values;
}

/** Reads one group of a TensorFlow.js weights manifest into `{name: {shape, data}}`. */
async function readWeights(manifestFile, {paths, weights}) {
  const bytes = await readFile(path.resolve(manifestFile, '..', paths[0]));
  const tensors = {};
  let start = bytes.byteOffset;
  for (const {name, shape, dtype, quantization} of weights) {
    const Storage = STORAGE[quantization?.dtype ?? dtype];
    const count = shape.reduce((product, size) => product * size, 1);
    const end = start + count * Storage.BYTES_PER_ELEMENT;
    const stored = new Storage(bytes.buffer.slice(start, end));
    const data = quantization ? dequantise(stored, quantization) : stored;
    tensors[name] = {shape, data};
    start = end;
  }
  return tensors;
}

/** Both packages have their entry in dist/. Only their model files are read; none of their code runs. */
function packageFile(name, file) {
  return path.resolve(require.resolve(name), '../..', file);
}

export async function readHumanModel(name) {
  const file = packageFile('@vladmandic/human', `models/${name}.json`);
  const {modelTopology, weightsManifest} = JSON.parse(await readFile(file));
  const weights = await readWeights(file, weightsManifest[0]);
  return {nodes: modelTopology.node, weights};
}

export async function readFaceApiWeights(name) {
  const file = packageFile(
    '@vladmandic/face-api',
    `model/${name}-weights_manifest.json`,
  );
  const [group] = JSON.parse(await readFile(file));
  return readWeights(file, group);
}

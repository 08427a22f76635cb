import {fileURLToPath} from 'node:url';
import protobuf from 'protobufjs';

const IR_VERSION = 8;
const OPERATOR_SET = 13;
const INPUT = 'input';

const Model = protobuf
  .loadSync(fileURLToPath(new URL('onnx.proto', import.meta.url)))
  .lookupType('Model');

function toAttribute([name, value]) {
  if (Array.isArray(value)) {
    return {name, type: 'INTS', ints: value};
  }
  if (typeof value === 'string') {
    return {name, type: 'STRING', s: Buffer.from(value)};
  }
  return {name, type: 'INT', i: value};
}

function toValueInfo(name, dims) {
  const shape = dims && {dim: dims.map(dimValue => ({dimValue}))};
  return {name, type: {tensorType: {elemType: 'FLOAT', shape}}};
}

/** An ONNX graph under construction. Each added value is known by the name returned for it. */
export function createGraph(inputShape) {
  const nodes = [];
  const constants = [];

  return {
    input: INPUT,

    constant(dims, data) {
      const name = `constant${constants.length}`;
      constants.push({
        name,
        dims,
        dataType: data instanceof BigInt64Array ? 'INT64' : 'FLOAT',
        rawData: Buffer.from(data.buffer, data.byteOffset, data.byteLength),
      });
      return name;
    },

    node(opType, input, attributes = {}) {
      const name = `${opType}${nodes.length}`;
      const attribute = Object.entries(attributes).map(toAttribute);
      nodes.push({opType, input, output: [name], attribute});
      return name;
    },

    encode(outputs) {
      const model = Model.fromObject({
        irVersion: IR_VERSION,
        opsetImport: [{version: OPERATOR_SET}],
        graph: {
          name: 'face',
          node: nodes,
          initializer: constants,
          input: [toValueInfo(INPUT, inputShape)],
          output: outputs.map(name => toValueInfo(name)),
        },
      });
      return Model.encode(model).finish();
    },
  };
}

import {convolve, maxPool, prelu, widen} from './layers.js';

function windowOf({strides, padding}) {
  return {stride: Number(strides.list.i[1]), padding: atob(padding.s)};
}

function elementwise(opType) {
  return (graph, operands) => ({
    ...operands[0],
    name: graph.node(
      opType,
      operands.map(operand => operand.name),
    ),
  });
}

// An operand is a weight, `{shape, data}`, or an earlier result, `{name, channels}`.
const OPERATIONS = {
  Placeholder: graph => ({name: graph.input, channels: 3}),
  Identity: (graph, [x]) => x,
  AddV2: elementwise('Add'),
  Relu: elementwise('Relu'),
  Sigmoid: elementwise('Sigmoid'),

  Prelu: (graph, [x, slopes]) => ({
    ...x,
    name: prelu(graph, x.name, slopes.data),
  }),

  DepthwiseConv2dNative: (graph, [x, kernel], attr) => ({
    ...x,
    name: convolve(graph, x.name, {kernel, depthwise: true, ...windowOf(attr)}),
  }),

  _FusedConv2D(graph, [x, kernel, bias, ...activationWeights], attr) {
    const layer = {kernel, bias: bias.data, ...windowOf(attr)};
    const sum = {
      name: convolve(graph, x.name, layer),
      channels: bias.data.length,
    };
    const [, activation = 'Identity'] = attr.fused_ops.list.s.map(atob);
    return OPERATIONS[activation](graph, [sum, ...activationWeights]);
  },

  MaxPool(graph, [x], attr) {
    const window = {size: Number(attr.ksize.list.i[1]), ...windowOf(attr)};
    return {...x, name: maxPool(graph, x.name, window)};
  },

  // MediaPipe's models pad nothing but the end of the channel axis.
  Pad(graph, [x, paddings]) {
    const channels = x.channels + paddings.data.at(-1);
    const name = widen(graph, x.name, {from: x.channels, to: channels});
    return {name, channels};
  },

  // They reshape only their outputs, which are read as flat, channels-last arrays.
  Reshape: (graph, [x]) => ({
    ...x,
    name: graph.node('Transpose', [x.name], {perm: [0, 2, 3, 1]}),
  }),
};

/** Adds to `graph` the part of a TensorFlow.js graph model that leads to `outputs`. */
export function fromTensorFlow(graph, {nodes, weights}, outputs) {
  const nodesByName = new Map(nodes.map(node => [node.name, node]));
  const operands = new Map(Object.entries(weights));

  function operandOf(name) {
    if (!operands.has(name)) {
      const {op, input = [], attr} = nodesByName.get(name);
      operands.set(name, OPERATIONS[op](graph, input.map(operandOf), attr));
    }
    return operands.get(name);
  }

  return outputs.map(name => operandOf(name).name);
}

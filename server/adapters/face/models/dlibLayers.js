import {
  averagePool,
  convolve,
  maxPool,
  padCorner,
  widen,
} from '../onnx/layers.js';

// A block that halves an even-sized picture comes out one pixel short of its shortcut.
const BLOCKS = [
  {name: 'conv32_1'},
  {name: 'conv32_2'},
  {name: 'conv32_3'},
  {name: 'conv64_down', halves: true},
  {name: 'conv64_1'},
  {name: 'conv64_2'},
  {name: 'conv64_3'},
  {name: 'conv128_down', halves: true},
  {name: 'conv128_1'},
  {name: 'conv128_2'},
  {name: 'conv256_down', halves: true, comesShort: true},
  {name: 'conv256_1'},
  {name: 'conv256_2'},
  {name: 'conv256_down_out', halves: true, comesShort: true},
];

/** Adds dlib's 29-layer face ResNet to `graph`, and returns its output. */
export function addDlibLayers(graph, weights) {
  const relu = x => graph.node('Relu', [x]);

  function scaledConvolution(x, name, halves) {
    const scale = weights[`${name}/scale/weights`].data;
    const shift = weights[`${name}/scale/biases`].data;
    const bias = weights[`${name}/conv/bias`].data;
    return convolve(graph, x, {
      kernel: weights[`${name}/conv/filters`],
      scale,
      bias: bias.map((value, i) => value * scale[i] + shift[i]),
      ...(halves && {stride: 2, padding: 'VALID'}),
    });
  }

  function halvedShortcut(x, name) {
    const [, , from, to] = weights[`${name}/conv1/conv/filters`].shape;
    const pooled = averagePool(graph, x, {size: 2, stride: 2});
    return to > from ? widen(graph, pooled, {from, to}) : pooled;
  }

  function residualBlock(x, {name, halves, comesShort}) {
    const inner = relu(scaledConvolution(x, `${name}/conv1`, halves));
    const change = scaledConvolution(inner, `${name}/conv2`, false);
    return relu(
      graph.node('Add', [
        comesShort ? padCorner(graph, change) : change,
        halves ? halvedShortcut(x, name) : x,
      ]),
    );
  }

  const stem = relu(scaledConvolution(graph.input, 'conv32_down', true));
  const features = BLOCKS.reduce(
    residualBlock,
    maxPool(graph, stem, {size: 3, stride: 2}),
  );
  return graph.node('MatMul', [
    graph.node('Flatten', [graph.node('GlobalAveragePool', [features])]),
    graph.constant(weights.fc.shape, weights.fc.data),
  ]);
}

import {convolve, relu6} from '../onnx/layers.js';

const BLOCK_STRIDES = [1, 2, 1, 2, 1, 2, 1, 1, 1, 1, 1, 2, 1];

/** The network was trained on BGR. Swapping its first kernel's colours lets it read RGB. */
function swapRedAndBlue({shape, data}) {
  const filters = shape[3];
  const colourOf = i => Math.floor(i / filters) % 3;
  return {
    shape,
    data: data.map((_, i) => data[i + (2 - 2 * colourOf(i)) * filters]),
  };
}

/** Adds faceres, a MobileNet, to `graph` as far as its global pooling, and returns that output. */
export function addFaceresLayers(graph, weights) {
  const kernelOf = name => weights[`${name}/convolution/merged_input`];

  function layer(x, name, options) {
    const bias = weights[`${name}_bn/batchnorm_1/sub`].data;
    return relu6(graph, convolve(graph, x, {...options, bias}));
  }

  function separableBlock(x, stride, index) {
    const depthwise = `conv_dw_${index + 1}`;
    const pointwise = `conv_pw_${index + 1}`;
    const filtered = layer(x, depthwise, {
      kernel: weights[`${depthwise}/depthwise_kernel`],
      scale: weights[`${depthwise}_bn/batchnorm_1/mul`].data,
      depthwise: true,
      stride,
    });
    return layer(filtered, pointwise, {kernel: kernelOf(pointwise)});
  }

  const stem = layer(graph.input, 'conv1', {
    kernel: swapRedAndBlue(kernelOf('conv1')),
    stride: 2,
  });
  return graph.node('GlobalAveragePool', [
    BLOCK_STRIDES.reduce(separableBlock, stem),
  ]);
}

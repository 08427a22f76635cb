const AUTO_PAD = {SAME: 'SAME_UPPER', VALID: 'VALID'};

/** Reorders a kernel from TensorFlow's [h, w, in, out] to ONNX's [out, in, h, w], scaling each output. */
function toOnnxKernel(data, inputs, outputs, scale) {
  const taps = data.length / (inputs * outputs);
  const kernel = new Float32Array(data.length);
  for (let output = 0, at = 0; output < outputs; output++) {
    const factor = scale ? scale[output] : 1;
    for (let input = 0; input < inputs; input++) {
      for (let tap = 0; tap < taps; tap++) {
        kernel[at++] = data[(tap * inputs + input) * outputs + output] * factor;
      }
    }
  }
  return kernel;
}

/** `kernel` is in TensorFlow's layout. The result is `(x * kernel) * scale + bias`. */
export function convolve(
  graph,
  x,
  {kernel, scale, bias, stride = 1, padding = 'SAME', depthwise = false},
) {
  const [height, width, channels, filters] = kernel.shape;
  const [inputs, outputs] = depthwise ? [1, channels] : [channels, filters];
  const operands = [
    x,
    graph.constant(
      [outputs, inputs, height, width],
      toOnnxKernel(kernel.data, inputs, outputs, scale),
    ),
  ];
  if (bias) {
    operands.push(graph.constant([outputs], bias));
  }
  return graph.node('Conv', operands, {
    strides: [stride, stride],
    auto_pad: AUTO_PAD[padding],
    group: depthwise ? channels : 1,
  });
}

function poolWindow({size, stride, padding = 'VALID'}) {
  return {
    kernel_shape: [size, size],
    strides: [stride, stride],
    auto_pad: AUTO_PAD[padding],
  };
}

export function maxPool(graph, x, window) {
  return graph.node('MaxPool', [x], poolWindow(window));
}

export function averagePool(graph, x, window) {
  return graph.node('AveragePool', [x], poolWindow(window));
}

export function relu6(graph, x) {
  const limits = [0, 6].map(limit =>
    graph.constant([], Float32Array.of(limit)),
  );
  return graph.node('Clip', [x, ...limits]);
}

/** Adds a row of zeros below and a column of zeros to the right. */
export function padCorner(graph, x) {
  const pads = BigInt64Array.of(0n, 0n, 0n, 0n, 0n, 0n, 1n, 1n);
  return graph.node('Pad', [x, graph.constant([pads.length], pads)]);
}

// onnxruntime keeps tensors in a blocked layout between convolutions, and has to
// convert there and back around its own PRelu and Pad. The two layers below are
// written as convolutions, which give the same numbers and stay in that layout.

/** PReLU, as `slope * x + (1 - slope) * relu(x)`. */
export function prelu(graph, x, slopes) {
  const relu = value => graph.node('Relu', [value]);
  const scaleChannels = (value, data) =>
    convolve(graph, value, {
      kernel: {shape: [1, 1, data.length, 1], data},
      depthwise: true,
    });
  const rest = slopes.map(slope => 1 - slope);
  // A Relu is free after a convolution, but only a positive factor may go before it.
  const bend = rest.every(factor => factor > 0)
    ? relu(scaleChannels(x, rest))
    : scaleChannels(relu(x), rest);
  return graph.node('Add', [scaleChannels(x, slopes), bend]);
}

/** Appends channels of zeros. */
export function widen(graph, x, {from, to}) {
  const data = new Float32Array(from * to);
  for (let channel = 0; channel < from; channel++) {
    data[channel * to + channel] = 1;
  }
  return convolve(graph, x, {kernel: {shape: [1, 1, from, to], data}});
}

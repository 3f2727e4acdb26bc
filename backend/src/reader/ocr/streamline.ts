import { create, fromBinary, toBinary } from '@bufbuild/protobuf'
import { sum } from 'd3-array'
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  type GraphProto,
  GraphProtoSchema,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
} from 'onnx-buf'

// PaddleOCR's networks follow each convolution with up to eight steps of plain arithmetic, each a pass over all of its
// output. They take a third of the time, and the runtime merges them only in the forms that they are given here.

const constantOf = (name: string, shape: number[], numbers: Float32Array): NodeProto => create(NodeProtoSchema, {
  opType: 'Constant',
  output: [name],
  attribute: [{
    name: 'value',
    type: AttributeType.TENSOR,
    t: { dataType: DataType.FLOAT, dims: shape.map(BigInt), rawData: new Uint8Array(numbers.slice().buffer) },
  }],
})

const tensorOf = (name: string, graph: NodeProto[]) =>
  graph.find(({ opType, output }) => opType === 'Constant' && output[0] === name)?.attribute[0].t

const numbersOf = (name: string, graph: NodeProto[]) =>
  new Float32Array(new Uint8Array(tensorOf(name, graph)?.rawData ?? []).buffer)

/** The one number that a step adds, multiplies or divides by, or else NaN. */
const operandOf = ({ input }: NodeProto, graph: NodeProto[]) =>
  input.map((name) => numbersOf(name, graph)).find(({ length }) => length === 1)?.[0] ?? NaN

/** What a convolution has learnt. The shape is its outputs, the inputs to each, and its height and width. */
interface Kernel {
  shape: number[]
  weights: Float32Array
  biases: Float32Array
}

const kernelOf = ({ input: [, weights, biases] }: NodeProto, graph: NodeProto[]): Kernel => ({
  shape: tensorOf(weights, graph)?.dims.map(Number) ?? [],
  weights: numbersOf(weights, graph),
  biases: numbersOf(biases, graph),
})

const convolution = (from: string, [to]: string[], kernel: Kernel, attribute: NodeProto['attribute']) => {
  const [weights, biases] = ['weights', 'biases'].map((part) => `${from} to ${to} ${part}`)
  return [
    constantOf(weights, kernel.shape, kernel.weights),
    constantOf(biases, [kernel.shape[0]], kernel.biases),
    create(NodeProtoSchema, { opType: 'Conv', input: [from, weights, biases], output: [to], attribute }),
  ]
}

/** What takes the place of some steps, if they are what they seem. */
type Merge = (steps: NodeProto[], graph: NodeProto[]) => NodeProto[] | false

/** To scale and shift a convolution's output is to scale its weights and shift its biases. */
const intoConvolutionBefore: Merge = ([conv, times, plus], graph) => {
  const [scale, shift] = [times, plus].map((step) => operandOf(step, graph))
  const { shape, weights, biases } = kernelOf(conv, graph)
  return !Number.isNaN(scale + shift) && convolution(conv.input[0], plus.output, {
    shape,
    weights: weights.map((weight) => weight * scale),
    biases: biases.map((bias) => bias * scale + shift),
  }, conv.attribute)
}

/** The same goes for its input, unless it is wider than a pixel: its padding would be shifted too. */
const intoConvolutionAfter: Merge = ([times, plus, conv], graph) => {
  const [scale, shift] = [times, plus].map((step) => operandOf(step, graph))
  const { shape, weights, biases } = kernelOf(conv, graph)
  const [, inputs, height, width] = shape
  return !Number.isNaN(scale + shift) && height * width === 1 && convolution(times.input[1], conv.output, {
    shape,
    weights: weights.map((weight) => weight * scale),
    biases: biases.map((bias, row) => bias + shift * sum(weights.subarray(row * inputs, (row + 1) * inputs))),
  }, conv.attribute)
}

/** Any that are left become a convolution of each channel alone, which spares reordering the pixels there and back. */
const intoOwnConvolution: Merge = ([times, plus], graph) => {
  const [scale, shift] = [times, plus].map((step) => operandOf(step, graph))
  const before = graph.slice(0, graph.indexOf(times)).findLast(({ opType }) => opType === 'Conv') ?? times
  const { biases } = kernelOf(before, graph)
  const { attribute } = create(NodeProtoSchema, {
    attribute: [{ name: 'group', type: AttributeType.INT, i: BigInt(biases.length) }],
  })
  return !Number.isNaN(scale + shift) && convolution(times.input[1], plus.output, {
    shape: [biases.length, 1, 1, 1],
    weights: biases.map(() => scale),
    biases: biases.map(() => shift),
  }, attribute)
}

/** x × clip(x + 3, 0, 6) / 6 is x × HardSigmoid(x). */
const intoHardSwish: Merge = ([plus, clip, times, over], graph) => [
  create(NodeProtoSchema, {
    opType: 'HardSigmoid',
    input: [plus.input[0]],
    output: clip.output,
    attribute: [{ name: 'alpha', type: AttributeType.FLOAT, f: 1 / operandOf(over, graph) }],
  }),
  { ...times, output: over.output },
]

/** Each merge, after the types of the steps that it takes. Each of those must feed the next and no other. */
const MERGES: [string[], Merge][] = [
  [['Conv', 'Mul', 'Add'], intoConvolutionBefore],
  [['Add', 'Clip', 'Mul', 'Div'], intoHardSwish],
  [['Mul', 'Add', 'Conv'], intoConvolutionAfter],
  [['Mul', 'Add'], intoOwnConvolution],
]

const chainFrom = (step: NodeProto, [type, ...others]: string[], graph: NodeProto[]): NodeProto[] => {
  if (step.opType !== type) {
    return []
  }
  const readers = graph.filter(({ input }) => input.includes(step.output[0]))
  return [step, ...readers.length === 1 ? chainFrom(readers[0], others, graph) : []]
}

/**
 * The recogniser is exported for one height of line, but reads words as well at two thirds of it. It ends by averaging
 * three rows, of which a lower line leaves two. Uncounted padding stands in for the third.
 */
const allowLowerLines = ({ node, input: [{ type }] }: GraphProto) => {
  const pads = node.find(({ opType }) => opType === 'AveragePool')?.attribute.find(({ name }) => name === 'pads')
  if (pads && type?.value.case === 'tensorType') {
    pads.ints = [0n, 0n, 1n, 0n]
    type.value.value.shape!.dim[2].value = { case: 'dimParam', value: 'height' }
  }
}

/** One of PaddleOCR's ONNX files, as the same network in fewer steps. Its answers differ only by rounding. */
export const streamline = (file: Uint8Array): Uint8Array => {
  const model = fromBinary(ModelProtoSchema, file)
  const { graph = create(GraphProtoSchema) } = model
  for (const [types, merge] of MERGES) {
    for (const first of graph.node) {
      const steps = chainFrom(first, types, graph.node)
      const merged = steps.length === types.length && merge(steps, graph.node)
      if (merged) {
        graph.node = graph.node.flatMap((step) => step === steps.at(-1) ? merged : steps.includes(step) ? [] : step)
      }
    }
  }
  allowLowerLines(graph)
  const used = new Set(graph.node.flatMap(({ input }) => input))
  graph.node = graph.node.filter(({ opType, output }) => opType !== 'Constant' || used.has(output[0]))
  return toBinary(ModelProtoSchema, model)
}

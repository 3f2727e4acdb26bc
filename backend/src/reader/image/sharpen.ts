/** The mean of each pixel and its `radius` neighbours on each side, `stride` apart. */
const blurAlong = (plane: Float32Array, stride: number, radius: number): Float32Array => {
  const blurred = plane.slice()
  const reach = radius * stride
  for (let at = reach; at < plane.length - reach; at++) {
    let sum = 0
    for (let other = at - reach; other <= at + reach; other += stride) {
      sum += plane[other]
    }
    blurred[at] = sum / (2 * radius + 1)
  }
  return blurred
}

/** An unsharp mask: adds `amount` times each pixel's difference from the square around it. */
export const sharpen = (grey: Float32Array, width: number, radius: number, amount: number): Float32Array => {
  const result = blurAlong(blurAlong(grey, 1, radius), width, radius)
  for (let at = 0; at < grey.length; at++) {
    result[at] = grey[at] + amount * (grey[at] - result[at])
  }
  return result
}

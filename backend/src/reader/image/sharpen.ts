/** The sum of each pixel and its two neighbours on each side, `stride` apart. */
const sumOfFive = (plane: Float32Array, stride: number, at: number): number =>
  plane[at - 2 * stride] + plane[at - stride] + plane[at] + plane[at + stride] + plane[at + 2 * stride]

/** An unsharp mask: what to add to each pixel is `amount` times its difference from the 5×5 square around it. */
export const detailOf = (grey: Float32Array, width: number, amount: number): Float32Array => {
  const across = new Float32Array(grey.length)
  const detail = new Float32Array(grey.length)
  for (let at = 2; at < grey.length - 2; at++) {
    across[at] = sumOfFive(grey, 1, at)
  }
  for (let at = 3 * width; at < grey.length - 3 * width; at++) {
    detail[at] = amount * (grey[at] - sumOfFive(across, width, at) / 25)
  }
  return detail
}

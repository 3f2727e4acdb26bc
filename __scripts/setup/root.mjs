import path from 'node:path'

export const ROOT_DIR = path.join(import.meta.dirname, '../..')

/**
 * A file or folder of the checkout.
 * @param {string[]} parts
 */
export const fromRoot = (...parts) => path.join(ROOT_DIR, ...parts)

import { fileURLToPath } from 'node:url'

/**
 * A file or folder of the checkout.
 * @param {string} relativePath
 */
export const fromRoot = (relativePath) => fileURLToPath(new URL(`../../${relativePath}`, import.meta.url))

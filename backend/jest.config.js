const node = require('../jest.node.config')

/** These are published as ES modules only, so Babel has to see them. */
const ES_MODULES = 'onnx-buf|p-queue|p-timeout|file-type|strtok3|token-types|uint8array-extras|@tokenizer|@borewit'

module.exports = {
  ...node,
  displayName: 'backend',
  moduleNameMapper: { ...node.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { ...node.transform, [`(${ES_MODULES})/.+\\.js$`]: node.transform['\\.ts$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
}

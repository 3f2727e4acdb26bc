const node = require('../jest.node.config')

module.exports = {
  ...node,
  displayName: 'backend',
  moduleNameMapper: { ...node.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
  // The queue is published as ES modules, so Babel has to see it.
  transform: { ...node.transform, 'p-(queue|timeout)/.+\\.js$': node.transform['\\.ts$'] },
  transformIgnorePatterns: ['/node_modules/(?!p-(queue|timeout)/)'],
}

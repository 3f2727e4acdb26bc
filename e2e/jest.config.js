const shared = require('../jest.node.config')

module.exports = {
  ...shared,
  // For the photo simulator.
  moduleNameMapper: { ...shared.moduleNameMapper, '^@/(.*)$': '<rootDir>/../backend/src/$1' },
  testTimeout: 300_000,
  maxWorkers: 1,
}

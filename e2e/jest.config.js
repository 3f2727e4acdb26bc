module.exports = {
  ...require('../jest.node.config'),
  testTimeout: 300_000,
  maxWorkers: 1,
}

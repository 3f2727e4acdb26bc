const node = require('./jest.node.config')

module.exports = {
  // Suites share the cores with the reader's, so Jest's 5 s would fail sound tests on a small machine.
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: 'packages', rootDir: 'packages' },
    'backend',
    'mobile',
  ],
}

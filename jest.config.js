const node = require('./jest.node.config')

module.exports = {
  projects: [
    { ...node, displayName: 'packages', rootDir: 'packages' },
    'backend',
    'mobile',
  ],
}

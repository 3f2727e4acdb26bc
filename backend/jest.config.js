module.exports = {
  ...require('../jest.node.config'),
  displayName: 'backend',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
}

module.exports = { displayName: 'mobile', preset: 'jest-expo' }

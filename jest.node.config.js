/** Jest settings for everything that runs in plain Node: the packages, the backend and the browser tests. */
module.exports = {
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
}

/** Jest settings for everything that runs in plain Node: the packages, the backend and the browser tests. */
module.exports = {
  testMatch: ['**/*.test.ts'],
  // Looking a global up through Jest's sandbox is so slow that it would dominate loops over pixels.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
}

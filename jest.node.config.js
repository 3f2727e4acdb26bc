// A test's `process.env` is a copy, so the reader cannot switch its library's telemetry off from there.
require('./backend/src/reader/ocr/noTelemetry.cjs')

/** Jest settings for everything that runs in plain Node: the packages, the backend and the browser tests. */
module.exports = {
  testMatch: ['**/*.test.ts'],
  // Looking a global up through Jest's sandbox is so slow that it would dominate loops over pixels.
  sandboxInjectedGlobals: ['Math'],
  // Jest cannot load its ES modules, so it gets the same code as one script.
  moduleNameMapper: { '^d3-array$': require.resolve('d3-array').replace(/mjs$/, 'js') },
  transform: {
    '\\.ts$': [
      'babel-jest',
      { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
}

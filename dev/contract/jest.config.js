module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/dev/contract'],
  testEnvironment: 'node',
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // Each file starts the server on the same port.
  maxWorkers: 1,
  testTimeout: 60_000,
};

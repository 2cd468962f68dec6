const { format } = require('node:util');

// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().
const messages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${unexpectedMessages.join('\n\n')}`);
  }
});

import { format } from 'node:util';

const warnings: string[] = [];

// Throwing here would not do: React and the store catch errors that are thrown inside them.
function record(...parts: unknown[]) {
  warnings.push(format(...parts));
}

console.error = record;
console.warn = record;

afterEach(() => {
  if (warnings.length > 0) {
    throw new Error(`The test logged a warning:\n\n${warnings.splice(0).join('\n\n')}`);
  }
});

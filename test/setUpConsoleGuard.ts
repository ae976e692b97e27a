import { format } from 'node:util';

const messages: string[] = [];

// React catches what `console.error` throws, so the messages are collected and asserted afterwards.
function recordMessage(...values: unknown[]): void {
  messages.push(format(...values));
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output !== '') throw new Error(`The test called console.error or console.warn:\n\n${output}`);
});

import { expect, test } from 'vitest';
import { readEnvironment } from './environment';

// Every call throws, as other settings are missing. The tests check only the GRID_URL message.

test.each([
  'http://grid.example',
  'http://localhost.grid.example',
  'http://localhost:1@grid.example',
])('a partner at %s would get its key in the clear, and is refused', (GRID_URL) => {
  expect(() => readEnvironment({ GRID_URL })).toThrow('GRID_URL must begin with https://');
});

test.each(['https://grid.example', 'http://localhost', 'http://127.0.0.1:9000/grid'])(
  'a partner may be at %s',
  (GRID_URL) => {
    expect(() => readEnvironment({ GRID_URL })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('GRID_URL') }),
    );
  },
);

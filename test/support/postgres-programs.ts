import { execFile, spawn } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter } from 'node:path';
import { promisify } from 'node:util';

// Debian and Ubuntu keep the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN)
  ? readdirSync(DEBIAN).toSorted((a, b) => Number(b) - Number(a))
  : [];
const env = {
  ...process.env,
  PATH: [process.env.PATH, ...versions.map((version) => `${DEBIAN}/${version}/bin`)].join(
    delimiter,
  ),
};

/** Runs one of PostgreSQL's installed programs to its end. */
export const runProgram = (name, args, options = {}) =>
  promisify(execFile)(name, args, { env, ...options });

export const startProgram = (name, args, options) => spawn(name, args, { env, ...options });

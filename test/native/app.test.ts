import { readdirSync } from 'node:fs';

// Jest loads the whole app afresh for each file that it runs, so it runs these as one.
describe.each(readdirSync(`${__dirname}/app`))('%s', (file) => {
  require(`./app/${file}`);
});

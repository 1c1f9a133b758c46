import { reject, type Parsed } from './parsed';
import { cleanParagraphs, withLatinDigits } from './text';

/** Longer than any chat message that gives an account. */
const LONGEST_PASTE = 1_000;

// A word with any digit in it belongs to the number, so that a mistyped O never cuts a number short.
const digitGroups = /\+?\(?\b[A-Z]*\d[A-Z\d]*(?:[ .\p{Pd}()]{1,3}[A-Z]*\d[A-Z\d]*)*/gu;

export const digitGroupsIn = (line: string): string[] => line.match(digitGroups) ?? [];

interface NumberReader<Reason extends string> {
  parse: (text: string) => Parsed<Reason>;
  /** The parts of one upper-case line that could be the number. */
  candidatesIn: (line: string) => string[];
}

/** Reads a number that was typed alone, or pasted among words and formatting marks. */
export function parsePasted<Reason extends string>(
  text: string,
  { parse, candidatesIn }: NumberReader<Reason>,
): Parsed<Reason | 'several_numbers'> {
  const whole = parse(text);
  if (whole.ok || text.length > LONGEST_PASTE) return whole;

  const lines = withLatinDigits(cleanParagraphs(text))
    .replaceAll('_', '*')
    .toUpperCase()
    .split('\n');
  const readings = lines
    .flatMap(candidatesIn)
    .sort((a, b) => b.length - a.length)
    .map(parse);
  const valid = readings.filter((reading) => reading.ok);
  if (new Set(valid.map(({ value }) => value)).size > 1) return reject('several_numbers');
  // With no valid number, the longest candidate is the likeliest to show what is wrong.
  return valid[0] ?? readings[0] ?? whole;
}

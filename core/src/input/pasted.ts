import { reject, type Parsed } from './parsed';
import { cleanParagraphs, withLatinDigits } from './text';

/** Longer than any chat message that someone would paste an account number from. */
export const MAX_PASTE_LENGTH = 1_000;

// Any word with a digit is part of the number, so an O typed for a zero is reported, not cut.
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
  if (whole.ok || text.length > MAX_PASTE_LENGTH) return whole;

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
  // If no candidate is valid, report the error of the longest, which is the likeliest one.
  return valid[0] ?? readings[0] ?? whole;
}

import { createHash } from 'node:crypto';

/** Every choice in a run comes from one of these. The same name gives the same choices. */
export function chanceFrom(name) {
  let draws = 0;
  const bytes = () => createHash('sha256').update(`${name}:${draws++}`).digest();
  const fraction = () => bytes().readUIntBE(0, 6) / 2 ** 48;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    percent: (likelihood) => fraction() * 100 < likelihood,
    oneOf: (items) => items[between(0, items.length - 1)],
    /** Removes one of the last hundred, and returns it. */
    takeFrom: (items) => items.splice(-between(1, Math.min(items.length, 100)), 1)[0],
    /** Takes pairs of a weight and an item. */
    weighted(pairs) {
      let left = fraction() * pairs.reduce((sum, [weight]) => sum + weight, 0);
      return pairs.find(([weight]) => (left -= weight) < 0)[1];
    },
    uuid: () =>
      bytes()
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

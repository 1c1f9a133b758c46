import { contractRoutes } from '../../support/contract-routes';
import { accountRows } from './account';
import { familyRows } from './family';
import { personRows } from './person';
import { sendingRows } from './sending';

/**
 * A row is a route, what each kind of caller gets, and how to make a caller's valid input about the
 * family's things. A route has several rows where it matters whose thing it is asked about.
 */
export const matrix = [...personRows, ...accountRows, ...sendingRows, ...familyRows].map(
  ([name, expected, input]) => {
    const route = contractRoutes.find((each) => each.name === name);
    const inputFor = async (family, who) => ({
      ...(await input?.(family, who)),
      ...(route.fields.includes('confirmation') && who.pin && { confirmation: { pin: who.pin } }),
    });
    return { name, route, expected: { deputy: expected.everything, ...expected }, inputFor };
  },
);

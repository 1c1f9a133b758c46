import { act, waitFor } from '@testing-library/react-native';
import { caller } from '../../support/callers';

export const apiUrl = process.env.TEST_API_URL;

const routes = caller(apiUrl);

/** The dev routes. The app goes on rendering while they answer, so each call is an `act`. */
export const outside = {
  get: async (path) => await act(() => routes.get(path)),
  post: async (path, body) => await act(() => routes.post(path, body)),
  pay: ({ accountId }, amountMinor) =>
    outside.post('/dev/deposits', { accountId, rail: 'ach', amountMinor, sender: 'Payroll' }),
  /** The latest push to a token, once it has this title. */
  pushTo: (token, title) =>
    waitFor(async () => {
      const push = (await routes.get('/dev/state')).pushes.find((each) => each.token === token);
      expect(push?.title).toMatch(title);
      return push;
    }),
  runDue: () => outside.post('/dev/clock', { advanceSeconds: 0 }),
};

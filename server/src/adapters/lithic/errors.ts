import type { ErrorKind } from '../../ports/partner-error';

/** Lithic's errors have no code, so each is sorted by its HTTP status. */
const kindByStatus: Record<number, ErrorKind> = {
  400: 'final',
  401: 'needs_operator',
  403: 'needs_operator',
  404: 'needs_operator',
  409: 'retry',
  // The card or its holder's account is not in a state that allows the request.
  422: 'final',
  429: 'retry',
};

export const kindOfStatus = (status: number): ErrorKind =>
  kindByStatus[status] ?? (status >= 500 ? 'retry' : 'needs_operator');

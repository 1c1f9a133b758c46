/** A bank, mobile wallet or blockchain network that a recipient picks by name. */
export interface Institution {
  /** Unique across all countries. */
  code: string;
  name: string;
  /** The everyday name. Only the best-known banks have one, and they are listed first. */
  shortName?: string;
  /** True if it takes no instant payments. */
  noInstant?: boolean;
  /** The usual lengths of an account number. The source is unofficial, so only warn. */
  accountLengths?: readonly number[];
  /** True if people have this name too, so that finding it in a message proves little. */
  isAlsoAName?: boolean;
}

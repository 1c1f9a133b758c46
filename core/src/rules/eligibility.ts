const ADULT_AGE = 18;

interface Terms {
  /** Today's date in the person's time zone, as `YYYY-MM-DD`. */
  today: string;
  unsupportedCountries: readonly string[];
}

/** What stops this person from opening an account, by field. Empty when nothing does. */
export function eligibilityProblems(person: { dob: string; country: string }, terms: Terms) {
  const problems: { dob?: 'under_age' | 'date_in_future'; country?: 'country_unsupported' } = {};
  // Days compare as text, so someone born on February 29 comes of age on March 1.
  const comesOfAge = person.dob.replace(/^\d+/, (year) => String(Number(year) + ADULT_AGE));
  if (comesOfAge > terms.today)
    problems.dob = person.dob > terms.today ? 'date_in_future' : 'under_age';
  if (terms.unsupportedCountries.includes(person.country)) problems.country = 'country_unsupported';
  return problems;
}

/** What the partner can ask a person to confirm with a code. */
export const contacts = ['email', 'phone'] as const;

export type Contact = (typeof contacts)[number];

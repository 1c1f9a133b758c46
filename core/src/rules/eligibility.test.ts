import { expect, test } from 'vitest';
import { eligibilityProblems } from './eligibility';

test.each([
  ['2009-03-10', 'PH', '2027-03-10', {}],
  ['2009-03-11', 'PH', '2027-03-10', { dob: 'under_age' }],
  ['2008-02-29', 'PH', '2026-02-28', { dob: 'under_age' }],
  ['2008-02-29', 'PH', '2026-03-01', {}],
  ['1980-01-01', 'CU', '2027-03-10', { country: 'country_unsupported' }],
])('someone born on %s, in %s on %s, has the problems %j', (dob, country, today, problems) => {
  expect(eligibilityProblems({ dob, country }, { today, unsupportedCountries: ['CU'] })).toEqual(
    problems,
  );
});

export const problems = {
  required: 'Fill this in.',
  invalid: "This doesn't look right.",
  not_a_choice: 'Choose one from the list.',
  id_taken: 'This id is already in use.',
  too_long: 'This is too long.',

  empty: 'Enter an amount.',
  not_a_number: 'Enter the amount in digits, like 150 or 150.50.',
  negative: 'Enter an amount above zero, without a minus.',
  exponent: 'Write the amount out in full, without an "e".',
  other_currency: 'That sign is for a different currency than this field.',
  too_many_decimals: 'Use at most two decimals.',
  ambiguous_separator:
    'Is that thousands or decimals? Write thousands without the mark, or use two decimals.',
  one_amount: 'Give exactly one of the two amounts.',
  too_large: 'That amount is too large.',

  email_invalid: 'Enter an email address, like name@example.com.',
  six_digits: 'Enter all 6 digits.',
  pin_guessable: 'That PIN is too easy to guess. Avoid repeated or counting digits.',
  pin_mismatch: "The two PINs didn't match. Choose it again.",

  name_invalid: 'Enter the name in letters.',
  date_invalid: 'Enter a real date, with all four digits of the year.',
  under_age: 'You must be 18 or older to open an account.',
  country_unsupported: "We can't serve this country.",
  zip_invalid: 'Enter a 5-digit ZIP code.',
  ssn_invalid: 'Enter a valid 9-digit SSN or ITIN.',
  official_number_invalid: 'Enter the number as printed: 4 to 30 letters and digits.',
  photo_required: 'Add this photo.',
  photo_too_large: 'This photo is over 1.5 MB. Take it again.',
  photo_not_jpeg: "This isn't a JPEG photo. Take it again.",
  consent_required: 'Agree to this to open your account.',

  banks_only: 'This currency can only be sent to a bank account.',
  iban_invalid: 'Invalid IBAN.',
  iban_outside_sepa:
    "This IBAN is valid, but its country is outside SEPA, so we can't send euros there.",
  clabe_length: 'A CLABE has 18 digits.',
  clabe_invalid: 'Invalid CLABE. One of the digits is wrong.',
  mobile_invalid: 'Enter a Philippine mobile number, like 0917 123 4567. Landlines have no wallet.',
  account_number_invalid: 'Enter the account number: 6 to 20 digits.',
} as const;

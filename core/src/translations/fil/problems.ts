export const problems = {
  required: 'Sagutan ito.',
  invalid: 'Mukhang may mali rito.',
  not_a_choice: 'Pumili ng isa sa listahan.',
  id_taken: 'May gumagamit na ng id na ito.',
  too_long: 'Masyado itong mahaba.',
  too_many: 'Masyado nang marami.',
  recipient_twice: 'Isang beses lang puwede ang bawat tao sa isang plano.',
  nobody: 'Magdagdag ng kahit isang tao.',

  empty: 'Maglagay ng halaga.',
  not_a_number: 'Ilagay ang halaga sa numero, gaya ng 150 o 150.50.',
  negative: 'Maglagay ng halagang higit sa zero, walang minus.',
  exponent: 'Isulat nang buo ang halaga, walang "e".',
  other_currency: 'Para sa ibang currency ang simbolong iyan.',
  too_many_decimals: 'Hanggang dalawang decimal lang.',
  ambiguous_separator:
    'Libo ba iyan o decimal? Isulat ang libo nang walang bantas, o gumamit ng dalawang decimal.',
  one_amount: 'Isa lang sa dalawang halaga ang ilagay.',
  too_large: 'Masyadong malaki ang halagang iyan.',

  email_invalid: 'Maglagay ng email, gaya ng pangalan@example.com.',
  six_digits: 'Ilagay ang lahat ng 6 na digit.',
  four_digits: 'Ilagay ang lahat ng 4 na digit.',
  already_member: 'Miyembro na o na-invite na ang taong ito.',
  pin_guessable: 'Madaling hulaan ang PIN na iyan. Iwasan ang paulit-ulit o sunod-sunod na digit.',
  pin_mismatch: 'Hindi magkapareho ang dalawang PIN. Pumili ulit.',

  name_invalid: 'Mga letra ang gamitin sa pangalan.',
  date_invalid: 'Maglagay ng totoong petsa, kumpleto ang apat na digit ng taon.',
  under_age: 'Dapat 18 taong gulang pataas para makapagbukas ng account.',
  country_unsupported: 'Wala kaming serbisyo sa bansang ito.',
  zip_invalid: 'Maglagay ng 5-digit na ZIP code.',
  ssn_invalid: 'Maglagay ng valid na 9-digit na SSN o ITIN.',
  official_number_invalid: 'Ilagay ang number gaya ng nakasulat: 4 hanggang 30 letra at digit.',
  photo_required: 'Idagdag ang litratong ito.',
  photo_too_large: 'Lampas 1.5 MB ang litratong ito. Kunan ulit.',
  photo_not_jpeg: 'Hindi JPEG ang litratong ito. Kunan ulit.',
  consent_required: 'I-check ito para magpatuloy.',

  banks_only: 'Sa bank account lang maipapadala ang currency na ito.',
  iban_invalid: 'Hindi valid ang IBAN.',
  iban_outside_sepa:
    'Valid ang IBAN na ito, pero wala sa SEPA ang bansa nito, kaya hindi kami makakapagpadala ng euro doon.',
  clabe_length: 'May 18 digit ang CLABE.',
  clabe_invalid: 'Hindi valid ang CLABE. May isang maling digit.',
  mobile_invalid:
    'Maglagay ng mobile number sa Pilipinas, gaya ng 0917 123 4567. Walang e-wallet ang landline.',
  account_number_invalid: 'Ilagay ang account number: 6 hanggang 20 digit.',
  phone_invalid:
    'Maglagay ng mobile number. Kung sa ibang bansa ito, simulan sa + at country code.',
  several_numbers: 'Higit sa isa ang number dito. Iwan lang ang para sa account na ito.',
  state_invalid: 'Ilagay ang pangalan o dalawang letra ng state sa U.S., gaya ng CA.',
  date_in_future: 'Nasa hinaharap pa ang petsang ito. I-check ang taon.',
  post_office_box: 'Ilagay ang address na tinitirhan mo. Hindi tinatanggap ang P.O. box.',
  state_unsupported: 'Hindi pa namin sakop ang state o probinsiyang ito.',
  postal_code_refused: 'Hindi tinanggap ang postal code na ito. I-check ito.',
  tax_id_refused: 'Hindi tinanggap ang tax ID na ito. I-check ang bawat digit.',
  phone_refused:
    'Hindi magamit ng payment partner namin ang number na ito. I-check ito, o kontakin ang support.',
  two_names_needed:
    'Kailangan ng payment partner namin ang pangalan at apelyido. Kung isa lang ang nasa ID mo, kontakin ang support.',
  country_changed: 'Kung lumipat ka sa ibang bansa, kontakin ang support.',
};

// Stretches of the app that several journeys pass through. `pause` is called on each screen.

const noPause = async (_screen) => {};

export async function signInByCode({ phone, outside }, email, pause = noPause) {
  await phone.type('Email', email);
  await pause('welcome');
  await phone.tap('Continue');
  await phone.sees('We sent a code');
  await pause('code');
  const [{ text }] = await outside.get(`/dev/mail?to=${encodeURIComponent(email)}`);
  await phone.type('6-digit code', text.replace(/.*?(\d{3})(\d{3}).*/s, ' $1 $2 '));
}

export async function fillDetails(phone) {
  await phone.type('First and middle names', 'Niño');
  await phone.type('Last names', 'Peña Cruz');
  await phone.pick('Month', 'March');
  await phone.type('Day', '1');
  await phone.type('Year', '1990');
  await phone.pick('Country', 'United States');
  await phone.type('Street and number', '12 Sample Avenue');
  await phone.type('City', 'Los Angeles');
  await phone.type('State', 'CA');
  await phone.type('ZIP code', '90026');
  await phone.pick('Nationality', 'Mexico');
  await phone.type('Mobile number', '(213) 555-0142');
  await phone.type('SSN or ITIN', '123-45-6789');
}

/** From the fees to the ID step. */
export async function acceptAgreements(phone, pause = noPause) {
  await phone.sees('Monthly fee');
  await pause('fees');
  await phone.tap('Continue');
  await phone.control('checkbox', /^I consent to receive/).click();
  await phone.control('checkbox', /^I accept the fees/).click();
  await pause('agreements');
  await phone.tap('Continue');
}

export async function reachDocumentStep(phone, pause = noPause) {
  await fillDetails(phone);
  await pause('details');
  await phone.tap('Continue');
  await acceptAgreements(phone, pause);
  await phone.pick('Kind of ID', 'Passport');
  await phone.type('ID number', 'p 123-4567');
}

export async function takePhotos(
  phone,
  { pause = noPause, photos = ['Front of your ID', 'Selfie'] } = {},
) {
  for (const photo of photos) {
    await phone.tap(new RegExp(`^${photo}`));
    await phone.button('Take photo').click({ trial: true });
    await pause('camera');
    await phone.tap('Take photo');
    await phone.button(new RegExp(`^${photo}.*retake`)).waitFor();
  }
}

export async function choosePin(phone, pin, pause = noPause) {
  await phone.type('New 6-digit PIN', pin);
  await pause('pin');
  await phone.type('The same PIN again', pin);
  await phone.sees('These must match your ID exactly.');
}

export async function onboard(phone, pin, pause = noPause) {
  await reachDocumentStep(phone, pause);
  await takePhotos(phone, { pause });
  await pause('document');
  await phone.tap('Continue');
  await choosePin(phone, pin, pause);
  await pause('summary');
  await phone.tap('Submit');
}

/** From the first screen of a PIN reset to its end, for the sample identity. */
export async function resetPin(phone, { readCode, newPin }) {
  await phone.tap('Email me a code');
  await phone.type('ID number', 'x-123 4567');
  await phone.type('6-digit code', await readCode());
  await phone.pick('Month', 'April');
  await phone.type('Day', '12');
  await phone.type('Year', '1988');
  await phone.tap('Choose a PIN');
  await typeNewPin(phone, newPin);
}

/** From any tab to the amount screen for Nanay, who must be saved already. */
export async function startSend(phone, dollars) {
  await phone.tab('Send');
  await phone.tap(/^Nanay/);
  await phone.type('You send (USD)', dollars);
}

export async function confirmWithPin(phone, pin) {
  await phone.tap('Confirm and send');
  await phone.type('PIN', pin);
}

/** The payment partner's latest code, sent to an email address or a mobile number. */
export async function partnerCode(outside, address) {
  const inbox = await outside.get(`/dev/mail?to=${encodeURIComponent(address)}`);
  return inbox.find(({ subject }) => subject.includes('Sample Partner')).subject.slice(-6);
}

export async function typeNewPin(phone, pin) {
  await phone.type(`New ${pin.length}-digit PIN`, pin);
  await phone.type('The same PIN again', pin);
}

const cardPinWords = {
  en: ['Set PIN', 'Save PIN', 'Card PIN set', 'Close'],
  fil: ['I-set ang PIN', 'I-save ang PIN', 'Na-set na ang PIN ng card', 'Isara'],
};

export async function setCardPin(phone, { pin, cardPin, language = 'en' }) {
  const [open, save, saved, close] = cardPinWords[language];
  await phone.tap(open);
  await phone.type('PIN', pin);
  await phone.issuersPage.getByLabel('Card PIN').fill(cardPin);
  await phone.issuersPage.getByRole('button', { name: save }).click();
  await phone.issuersPage.getByText(saved).waitFor();
  await phone.tap(close);
}

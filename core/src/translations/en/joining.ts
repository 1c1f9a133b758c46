export const signIn = {
  headline: 'One account for your whole family',
  promises: {
    rewards: { title: 'Earn 3% in rewards', text: 'On your whole balance, paid every month' },
    card: { title: 'Cards for family abroad', text: 'One balance, with a limit for each person' },
    receive: {
      title: 'Get paid in U.S. dollars',
      text: 'By ACH, wire, SEPA, SPEI or USDC, for free',
    },
    send: { title: 'Send money home', text: 'To wallets and banks, usually in seconds' },
  },
  notABank: 'Family Account is not a bank. Fees may apply.',
  email: 'Email',
  emailHint: "New or returning, we'll email you a code. No password.",
  haveCode: 'I already have a code',
  otherEmail: 'Use another email address',
  checkEmail: 'Check your email',
  sentTo: 'We sent a code to {{email}}. It works for 10 minutes.',
  code: '6-digit code',
  resend: 'Send a new code',
  resent: 'New code sent',
  elsewhere: 'Your account was just signed in to on another device.',
  codeUsedUp: 'That code has had too many wrong tries, and no longer works. Ask for a new one.',
  welcomeBack: 'Welcome back',
  renewText: 'It has been a while. Type your 6-digit PIN to go on.',
  useEmail: 'Sign in by email instead',
  long: {
    ask: 'Email me a longer code',
    text: 'Use the 16-digit code in your email. We send one every 20 minutes at most, so it may be there already.',
    code: '16-digit code',
    digits: 'Type all 16 digits.',
  },
} as const;

export const onboarding = {
  step: 'Step {{step}} of {{steps}}',
  details: {
    title: 'About you',
    why: 'We have to check who you are before we can hold your money. Have your ID at hand.',
    legalName: 'Full legal name',
    givenName: 'First and middle names',
    familyName: 'Last names',
    familyNameHint: 'Leave this empty only if your ID shows one name.',
    nationality: 'Nationality',
    phone: 'Mobile number',
    dob: 'Date of birth',
    month: 'Month',
    day: 'Day',
    year: 'Year',
    address: 'Home address',
    country: 'Country',
    line1: 'Street and number',
    line2: 'Apartment or neighborhood (optional)',
    city: 'City',
    state: 'State',
    region: 'State or province (optional)',
    zip: 'ZIP code',
    postalCode: 'Postal code',
    ssn: 'SSN or ITIN',
    taxId: 'Tax ID',
    taxIdHint: "It goes to the identity check. We don't keep it.",
    localTaxId: 'Tax ID ({{name}})',
    useSsn: 'Use my U.S. SSN or ITIN instead',
    withoutTaxId: {
      label: 'Go on without it',
      question: 'Leave out your tax ID?',
      consequence:
        'The identity check will probably ask for it before your account can open. You can add it then.',
    },
  },
  fees: {
    title: 'What it costs',
    why: 'These are all our fees. Receiving money is free.',
    howMoneyLeaves:
      'Your balance is held in U.S. dollars. Money leaves it by card, or when you send or withdraw it. {{providerName}} is not a bank.',
  },
  document: {
    title: 'Your ID',
    why: "The photos go to the identity check. We don't keep them.",
    type: 'Kind of ID',
    types: {
      passport: 'Passport',
      drivers_license: "Driver's license",
      national_id: 'National ID card',
      residence_permit: 'Residence permit',
    },
    number: 'ID number',
    issuingCountry: 'Issued by',
    take: 'Tap to take',
    retake: 'Tap to retake',
    taxIdAgain: "We don't keep this, so please enter it again.",
    again:
      'For your safety, this device does not save your ID number or photos. Please add them again.',
    inPhilippines:
      "A PhilSys card (PhilID) is a national ID. Our partner doesn't list UMID, senior citizen, postal or voter's IDs among those that it takes.",
  },
  photos: {
    frontPhoto: {
      title: 'Front of your ID',
      how: 'Show the side with your picture, with all four corners and no glare.',
    },
    backPhoto: { title: 'Back of your ID', how: 'Turn it over, and show all four corners.' },
    selfie: {
      title: 'Selfie',
      how: 'Look at the camera in good light, without a hat or dark glasses.',
    },
    proofPhoto: {
      title: 'Photo of the document',
      how: 'Show the whole page, with your name, your address and its date.',
    },
  },
  camera: {
    take: 'Take photo',
    notReady: "The camera wasn't ready. Take it again.",
    library: 'Choose from library',
    denied: "We can't use the camera",
    deniedText: 'Choose a photo from your library instead, or allow the camera in settings.',
    openSettings: 'Open settings',
    allowInBrowser: 'Allow the camera',
    allowInBrowserText:
      "Tap the icon beside this page's address, open its site settings, and allow the camera. Then go back and tap the photo again.",
    unreadable:
      "This device couldn't open that picture. Some browsers can't read HEIC photos: choose a JPEG or PNG, or use the camera.",
  },
  pin: {
    title: 'Choose a PIN',
    why: 'It confirms every send, so nobody can move your money with your email alone.',
  },
  summary: {
    title: 'Check and submit',
    why: 'These must match your ID exactly.',
    changeDetails: 'Change my details',
    changeId: 'Change my ID or photos',
    submit: 'Submit',
    notGiven: 'Not given',
    endingIn: 'Ending in {{last4}}',
    purpose: 'Send these details for the identity check',
  },
  agreements: { title: 'Agreements', why: 'Tap any of these to read it. They stay in Settings.' },
} as const;

export const verification = {
  title: 'Identity check',
  pendingText: "This usually takes a few minutes. We'll email you when it's done.",
  approved: "You're approved",
  approvedText: {
    owner: 'Your account is open. Add money to start sending.',
    member: "You are on {{name}}'s account. Get your card from Home to start spending.",
  },
  rejected: "We couldn't confirm your identity",
  goHome: 'Go to Home',
  fix: {
    document_unreadable:
      "Your ID wasn't readable. Take its photos again in good light, with all four corners showing.",
    document_expired: 'Your ID has expired. Use one that is still valid.',
    selfie_mismatch:
      "Your selfie didn't match your ID. Take it again in good light, without a hat or dark glasses.",
    details_mismatch:
      "Your details didn't match your ID. Check your name, date of birth and ID number.",
    details_missing: 'Something is missing, or needs another look, before the check can finish.',
    other: 'Check that your details match your ID, or try another kind of ID.',
    refused:
      "Our payment partner can't offer you an account, and trying again won't change that. If you think that this is a mistake, contact support.",
  },
  moneyTitle: 'Your balance of {{cents, usd}} is still yours',
  moneyText:
    'For now, nobody on your account can spend or send it. Support can help you with the check, or with getting your money.',
  pinFirst: "Enter your PIN, and we'll fill in what you told us last time.",
  incomplete: 'We need a little more',
  reviewerSays: 'The reviewer wrote',
  more: {
    title: 'A little more',
    proofKind: 'Proof of address',
    proofHint: 'It must be in your name, and from the last 3 months.',
    proofs: {
      utility_bill: 'Power, water or phone bill',
      bank_statement: 'Bank statement',
      lease: 'Lease',
      tax_return: 'Tax return',
    },
    cannot: "I don't have this",
  },
} as const;

export const settings = {
  title: 'Settings',
  security: 'Security',
  biometrics: 'Face or fingerprint',
  biometricsText: 'Confirm with biometrics in place of your PIN',
  noBiometrics: 'Not available on this device, so you confirm with your PIN',
  biometricsPurpose: 'Turn on face or fingerprint',
  simpleView: 'Simple view',
  simpleViewText: 'Large type, few words, and no dollars to convert',
  profile: 'Profile',
  language: 'Language',
  deviceLanguage: 'Same as this device',
  profileText: 'Your name is as on your ID. To change it, contact support.',
  changeEmail: 'Change email',
  newEmail: 'New email',
  newEmailHint: "We'll send a code there, to be sure that it's yours.",
  emailChanged: 'Email changed',
  notifications: 'Notifications',
  fees: 'Fee schedule',
  disclosures: 'Disclosures',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out and lose what you typed?',
  signOutLosesDraft: "You have a form that isn't finished. Signing out erases it from this device.",
  showAddress: 'Show my address and phone',
  showDetailsPurpose: 'Show your personal details on this device',
  changeEmailTo: 'Sign in with {{email}} from now on',
  contactDetails: 'Address and phone',
  changeContactDetails: 'Change address or phone',
  saveContactDetails: 'Save',
  contactDetailsSaved: 'Details saved',
} as const;

export const disclosures = {
  notABank: {
    title: 'We are not a bank',
    text: '{{providerName}} is a technology company, not a bank. Fees may apply.',
  },
  card: {
    title: 'Your card',
    text: 'The prepaid debit card is issued by our partner bank, {{partnerBank}}.',
  },
  data: {
    title: 'What we collect',
    text: 'Personal data: your name, date of birth, nationality, address, mobile number and email. Financial data: your balance, transactions and recipients. Device data: the name and language of each signed-in device, and where to send its notifications.\n\nYour ID photos and tax ID go to the identity check, and we do not keep them. All data is encrypted in transit, and you can ask us to delete yours.',
  },
} as const;

export const security = {
  changePin: 'Change PIN',
  changePinPurpose: 'Enter your current PIN to change it',
  pinChanged: 'PIN changed',
  forgot: 'Forgot your PIN?',
  reset: 'Reset PIN',
  resetText:
    "We'll email you a code, and ask for your date of birth and the number of the ID that you signed up with.",
  sendCode: 'Email me a code',
  holdTitle: 'Your PIN was reset',
  holdText:
    "Until {{until, moment}}, you can send only to people you have paid before, and anything else that needs your PIN has to wait. A card that isn't frozen keeps working.",
  undo: "That wasn't me: undo it",
  undone: 'Your old PIN is back',
  appLock: 'Lock the app',
  appLockText: "Ask for this phone's face, fingerprint or passcode on opening",
  locked: 'Family Account is locked',
  unlock: 'Unlock',
  devices: 'Signed-in devices',
  unnamedDevice: 'Unnamed device',
  thisDevice: 'This device',
  lastUsed: 'Last used {{when}}',
  signOutDevice: 'Sign out {{name}}',
  oldPin: 'Enter your old PIN',
  undoPurpose: 'Undo the reset, and sign out the devices that never knew this PIN',
  resetAfterRejection:
    "We'll email you a code, and ask for your date of birth and your ID's number. Type them as they are on your ID.",
  holdList: "For 24 hours afterwards, you can't:",
  holdItems:
    "Send to someone you haven't paid before, or change a recipient's account\nOrder, replace, unfreeze or show a card, set its PIN, or add it to a wallet\nInvite or remove a member, or raise their limit\nMake or edit a plan\nChange your PIN or email, turn on biometrics, or sign other devices out\nDownload or delete your data",
  holdSpares: "A card that isn't frozen keeps working, and you can still freeze one.",
} as const;

export const inbox = {
  title: 'Notifications',
  unread: 'Notifications, some new',
  new: 'New',
  empty: 'Nothing yet',
  emptyText: "When money arrives or a card is used, you'll see it here.",
  topics: {
    money: 'Money arriving',
    transfers: 'Transfers',
    purchases: 'Purchases and declines',
    family: 'Family and requests',
    identity: 'Identity check',
  },
  channels: { push: 'Push', email: 'Email' },
  always:
    'Security notices, such as a new sign-in or a changed PIN, are always sent. So are your statements and the receipt for each transfer and deposit, by email, because the law requires it. A topic with both switches off still reaches the inbox, already read.',
  pushOff: 'This phone is not getting notifications.',
  turnOn: 'Turn on notifications',
  noPush: 'Push goes to the phone app. Here you get the inbox and email.',
  pushFailed: "We couldn't turn on notifications on this phone. Try again.",
} as const;

export const leaving = {
  title: 'Request data deletion',
  closesAccount: 'This also closes your account',
  about: {
    owner:
      'This removes your family from the account and cancels every card at once, even if you later change your mind. Then it closes your account and erases your data. Move your pay and other direct deposits elsewhere first. Once the account has closed, it cannot be undone.',
    member:
      "This takes you off the family's account, cancels your card, and erases your data. The account and its money stay with its owner, who is told. It cannot be undone.",
    nobody: 'This erases your data and signs you out. It cannot be undone.',
  },
  keptTitle: 'What we have to keep',
  kept: 'By law we keep your name, date of birth, address and money records until {{day}}, and then purge them. Your email stays with them, so that we can tell you if money arrives for you. Everything else goes now. You can sign up again with the same email.',
  download: 'Download my data',
  withdrawFirst: 'Withdraw first',
  withdrawText:
    'Your account holds {{cents, usd}}, rewards included. Send it to one of your recipients, with no fee.',
  withdraw: 'Withdraw {{cents, usd}}',
  leaveRemainder: 'Close without withdrawing',
  remainderText:
    '{{cents, usd}} is too small for some banks to accept. It stays yours: we set it aside, and support can pay it another way. Your data is deleted for good.',
  setAside: 'Set aside for you',
  delete: 'Delete my data',
  question: 'Delete everything?',
  sendAndDelete: 'Send it and delete my data',
  whoGetsIt: 'Who should get it?',
  states: { requested: 'Requested', processing: 'Account closed', done: 'Data erased' },
  waiting: 'You will be signed out when your data is erased. First we are waiting for:',
  willWait: 'Before the account can close, we have to wait for:',
  findDeposit: 'You may have to do something to release a held payment. Check it in Activity.',
  erasing: 'Your data will be erased within a minute, and you will be signed out.',
  farewell: 'We signed you out to erase your data. You can sign up again at any time.',
  underWay: 'Your account is being deleted.',
  seeHow: 'See how it stands',
  waitingFor: {
    transfer: 'A transfer to be delivered',
    hold: 'A card purchase to be charged',
    deposit: 'A payment that is pending or held',
    dispute: 'A problem that you reported. After support answers, you have 14 days to reply.',
  },
  keep: 'Keep my account',
  keptText:
    'Nothing was erased. Cards, plans and family members do not come back by themselves, so order a new card and invite your family again. Any money from your jars is now in your balance.',
  keptAsMember: 'Nothing was erased. To be on a family account again, ask its owner to invite you.',
  keptWithPayout:
    'Your account stays open, but its payout had already started. If that is not delivered, the money comes back to your balance.',
  thenDelete: 'Then close the account, and delete my data',
  waits:
    'Because it is large, this payout waits 48 hours before it leaves. You can cancel it until then.',
  leavesAt: 'This leaves on {{when}}. Cancelling it also keeps your account open.',
} as const;

export const passkeys = {
  title: 'Passkeys',
  add: 'Add a passkey',
  about: 'Sign in and confirm with your face, finger or screen lock',
  added: 'Passkey added',
  addedOn: 'Added {{day}}',
  remove: 'Remove',
  removePurpose: 'Remove the passkey added {{day}}',
  use: 'Use a passkey',
  signIn: 'Sign in with a passkey',
  stillWork: "PIN changed. Your passkeys still work, so remove any that aren't yours.",
  exists: 'This device already has your passkey',
} as const;

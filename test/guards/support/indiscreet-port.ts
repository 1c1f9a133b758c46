const textsIn = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(textsIn)
    : [value].filter((each) => typeof each === 'string');

function failingOnce(call) {
  let calls = 0;
  return async (...given) => {
    if (calls++ > 0) return call(...given);
    throw Object.assign(new Error(`Could not take ${textsIn(given).join(' ')}`), { given });
  };
}

function failingListOnce(list) {
  const start = failingOnce(list);
  return async function* (...given) {
    yield* await start(...given);
  };
}

const callsNobody =
  /^read(Event|Authorization)|^answerAuthorization|^verifyWebhook|^disclosures|^hostedFields/;

/** Each of its calls fails the first time, with an error that repeats all that it was given. */
export const indiscreet = (port) =>
  Object.fromEntries(
    Object.entries(port).map(([name, call]) => [
      name,
      callsNobody.test(name)
        ? call
        : (/^list(BankChanges|CardEvents)/.test(name) ? failingListOnce : failingOnce)(call),
    ]),
  );

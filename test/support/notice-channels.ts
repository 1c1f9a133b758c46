/** What the three channels hold after these notices, each given as kind, subject and screen. */
export const told = (notices, { byMail = true, receipts = [] as string[] } = {}) => ({
  inApp: notices.map(([kind, , path]) => [kind, path]),
  pushes: Object.fromEntries(notices.map(([, subject, path]) => [subject, [path]])),
  mails: Object.fromEntries([
    ...(byMail ? notices : []).map(([, subject, path]) => [
      subject,
      [`https://app.sample-provider.example${path}`],
    ]),
    ...receipts.map((subject) => [subject, [undefined]]),
  ]),
});

/** Jobs run side by side, so pushes and mails are compared by subject, in any order. */
function bySubject(pairs) {
  const links = {};
  for (const [subject, link] of pairs) (links[subject] ??= []).push(link);
  return links;
}

/** What a reader from `watchNotices` finds, in the form of `told`. */
export async function heard(read) {
  const { inApp, pushes, mails } = await read();
  return {
    inApp: inApp.map(({ kind, path }) => [kind, path]),
    pushes: bySubject(pushes.map(({ title, data }) => [title, data.path])),
    mails: bySubject(mails.map(({ subject, text }) => [subject, /https:[^\s?]+/.exec(text)?.[0]])),
  };
}

/** Something that the person has to set up first. Its message is all that they need. */
export class NotSetUp extends Error {}

/** The body of a command. Ctrl-C aborts its signal, so that it can stop its servers and drop its databases. */
export async function longRun(run: (interruption: AbortSignal) => Promise<void>): Promise<void> {
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());
  try {
    await run(interruption.signal);
  } catch (error) {
    const { aborted } = interruption.signal;
    if (aborted) console.error('Interrupted.');
    else console.error(error instanceof NotSetUp ? error.message : error);
    process.exit(aborted ? 130 : 1);
  }
}

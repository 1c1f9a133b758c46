import { operatorProgram } from '@family/server';

/** The operator's tool. `look` gives what a command prints, and `act` adds a reason to it. */
export function operatorOf(world, operator = 'sam') {
  async function look(...args) {
    const printed = [];
    const program = operatorProgram({
      operator,
      connect: () => world.services,
      print: (line) => printed.push(line),
    });
    for (const command of program.commands) command.configureOutput({ writeErr() {} });
    await program
      .parseAsync(args, { from: 'user' })
      .catch((error) => printed.push(`Failed: ${error.message}`));
    return printed.join('\n');
  }

  return { look, act: (...args) => look(...args, '--reason', 'Ticket 7') };
}

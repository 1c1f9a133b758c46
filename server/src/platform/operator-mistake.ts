/** An operator's command that cannot be carried out. The tool prints the message, and changes nothing. */
export class OperatorMistake extends Error {}

export function rejectCommand(message: string): never {
  throw new OperatorMistake(message);
}

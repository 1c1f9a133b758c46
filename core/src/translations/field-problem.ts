import { problems } from './en/problems';

/** What can be wrong with one field. */
export type FieldProblem = keyof typeof problems;

export const isFieldProblem = (key: string): key is FieldProblem => Object.hasOwn(problems, key);

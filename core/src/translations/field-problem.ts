import { problems } from './en/problems';

export type FieldProblem = keyof typeof problems;

export const isFieldProblem = (key: string): key is FieldProblem => Object.hasOwn(problems, key);

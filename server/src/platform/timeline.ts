import type { JSONColumnType } from 'kysely';

interface Step<State> {
  state: State;
  at: string;
}

/** A JSON column that lists the states that a record has been in, oldest first. */
export type Timeline<State> = JSONColumnType<Step<State>[]>;

export function timelineWith<State>(steps: Step<State>[], state: State, at: Date): string {
  return JSON.stringify(steps.at(-1)?.state === state ? steps : [...steps, { state, at }]);
}

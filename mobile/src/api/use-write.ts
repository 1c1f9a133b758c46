import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useClient } from './client';
import { useOnline } from './connection';

/** Runs something that changes the server, one at a time, and then refreshes what is on screen. */
export function useWrite<Input = void>(work: (input: Input) => Promise<unknown>) {
  const { refresh } = useClient();
  const online = useOnline();
  // A second tap can land before the button has been drawn as busy.
  const running = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: work,
    onSettled() {
      running.current = false;
      void refresh();
    },
  });

  function run(input: Input) {
    if (running.current) return;
    running.current = true;
    mutate(input);
  }
  return { run, busy: isPending, offline: !online, error, clearError: reset };
}

export type Write<Input> = ReturnType<typeof useWrite<Input>>;

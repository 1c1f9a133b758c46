import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useClient } from './client';
import { useOnline } from './connection';

/** Runs a request that changes data, ignoring repeats meanwhile, then refreshes the screen. */
export function useWrite<Input = void>(work: (input: Input) => Promise<unknown>) {
  const { refresh } = useClient();
  const online = useOnline();
  // A ref, because a second tap can come before the button has rerendered as busy.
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

import type { FastifyBaseLogger } from 'fastify';

export const TICK_MS = 500;

interface Task {
  run: () => Promise<void>;
  everyMs?: number;
}

/** Runs tasks repeatedly. A task never overlaps itself, and a slow one does not delay others. */
export function createScheduler(tasks: Task[], log: FastifyBaseLogger) {
  const lanes = tasks.map((task) => ({ task, last: Promise.resolve(), waiting: 0 }));
  let timers: NodeJS.Timeout[] = [];

  function run(lane: (typeof lanes)[number]) {
    lane.waiting += 1;
    lane.last = lane.last
      .then(lane.task.run)
      .catch((error: unknown) => log.error({ err: error }, 'Due work failed'))
      .finally(() => (lane.waiting -= 1));
    return lane.last;
  }

  return {
    /** Runs every task once more, in order, so that the outcome is repeatable. */
    async runDue() {
      for (const lane of lanes) await run(lane);
    },
    start() {
      timers = lanes.map((lane) =>
        setInterval(() => {
          if (lane.waiting === 0) void run(lane);
        }, lane.task.everyMs ?? TICK_MS),
      );
    },
    async stop() {
      for (const timer of timers) clearInterval(timer);
      await Promise.all(lanes.map((lane) => lane.last));
    },
  };
}

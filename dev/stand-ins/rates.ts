import { shareOfRate, type Rate } from '@family/core';
import { bundledRates, type Rates } from '@family/server';
import { misbehave } from './behaviour';
import type { Surroundings } from './surroundings';

const movedRates: Partial<Record<string, Rate>> = {
  PHP: '55.950000',
  MXN: '17.110000',
  EUR: '0.918442',
};

export const ratesStandIn = ({ behaviour }: Surroundings): Rates => ({
  async getRate(from, to, signal) {
    await misbehave(behaviour.rates, signal);
    const chosen = behaviour.chosenRates[to];
    if (chosen) return chosen;
    const rate = await bundledRates.getRate(from, to, signal);
    return behaviour.rates === 'moved' ? (movedRates[to] ?? shareOfRate(rate, 992, 1_000)) : rate;
  },
});

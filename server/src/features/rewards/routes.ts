import { by, guarded } from '../sign-in/guards';
import { getRewards } from './get-rewards';

export const rewardRoutes = {
  get: guarded.rewards.get.handler(by(getRewards)),
};

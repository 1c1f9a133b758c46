import { fromUseCase, guarded } from '../../guards';
import { getRewards } from './get-rewards';

export const rewardRoutes = { get: guarded.rewards.get.handler(fromUseCase(getRewards)) };

import { fromUseCase, guarded } from '../../guards';
import { answerChallenge, sendChallengeCode } from './answer-challenge';

export const challengeRoutes = {
  sendCode: guarded.challenges.sendCode.handler(fromUseCase(sendChallengeCode)),
  answer: guarded.challenges.answer.handler(fromUseCase(answerChallenge)),
};

import { by, guarded } from '../sign-in/guards';
import { answerChallenge, sendChallengeCode } from './answer-challenge';

export const challengeRoutes = {
  sendCode: guarded.challenges.sendCode.handler(by(sendChallengeCode)),
  answer: guarded.challenges.answer.handler(by(answerChallenge)),
};

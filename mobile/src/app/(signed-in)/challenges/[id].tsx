export { ChallengeScreen as default } from '../../../features/challenges/challenge-screen';

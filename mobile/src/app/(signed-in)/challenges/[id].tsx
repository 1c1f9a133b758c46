export { ChallengeScreen as default } from '../../../features/partner-codes/challenge-screen';

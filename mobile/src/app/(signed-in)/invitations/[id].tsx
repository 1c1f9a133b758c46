export { InvitationScreen as default } from '../../../features/family/invitation-screen';

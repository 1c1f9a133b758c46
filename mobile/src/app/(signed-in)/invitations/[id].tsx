export { InvitationLink as default } from '../../features/family/invitation-link';

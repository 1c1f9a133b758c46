import { fromUseCase, guarded } from '../../guards';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { narrowTerms, setTerms } from './change-terms';
import { leaveAccount, removeMember } from './end-membership';
import { inviteMember, resendInvitation, revokeInvitation } from './invite';
import { linkRecipient, unlinkRecipient } from './link-recipient';
import { listMembers } from './list-members';
import { setSimpleView } from './simple-view';

export const familyRoutes = {
  list: guarded.family.list.handler(fromUseCase(listMembers)),
  invite: guarded.family.invite.handler(fromUseCase(inviteMember)),
  resend: guarded.family.resend.handler(fromUseCase(resendInvitation)),
  revoke: guarded.family.revoke.handler(fromUseCase(revokeInvitation)),
  accept: guarded.family.accept.handler(fromUseCase(acceptInvitation)),
  decline: guarded.family.decline.handler(fromUseCase(declineInvitation)),
  narrowTerms: guarded.family.narrowTerms.handler(fromUseCase(narrowTerms)),
  setTerms: guarded.family.setTerms.handler(fromUseCase(setTerms)),
  link: guarded.family.link.handler(fromUseCase(linkRecipient)),
  unlink: guarded.family.unlink.handler(fromUseCase(unlinkRecipient)),
  remove: guarded.family.remove.handler(fromUseCase(removeMember)),
  leave: guarded.family.leave.handler(fromUseCase(leaveAccount)),
  setSimpleView: guarded.family.setSimpleView.handler(fromUseCase(setSimpleView)),
};

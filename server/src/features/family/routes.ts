import { by, guarded } from '../sign-in/guards';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { answerLimitRequest } from './answer-limit-request';
import { narrowTerms, setTerms } from './change-terms';
import { leaveAccount, removeMember } from './end-membership';
import { inviteMember, resendInvitation, revokeInvitation } from './invite';
import { askForMore, dismissLimitRequest, listLimitRequests } from './limit-requests';
import { listMembers } from './list-members';
import { setSimpleView } from './simple-view';

export const familyRoutes = {
  list: guarded.family.list.handler(by(listMembers)),
  invite: guarded.family.invite.handler(by(inviteMember)),
  resend: guarded.family.resend.handler(by(resendInvitation)),
  revoke: guarded.family.revoke.handler(by(revokeInvitation)),
  accept: guarded.family.accept.handler(by(acceptInvitation)),
  decline: guarded.family.decline.handler(by(declineInvitation)),
  narrowTerms: guarded.family.narrowTerms.handler(by(narrowTerms)),
  setTerms: guarded.family.setTerms.handler(by(setTerms)),
  remove: guarded.family.remove.handler(by(removeMember)),
  leave: guarded.family.leave.handler(by(leaveAccount)),
  setSimpleView: guarded.family.setSimpleView.handler(by(setSimpleView)),
};

export const limitRequestRoutes = {
  list: guarded.limitRequests.list.handler(by(listLimitRequests)),
  ask: guarded.limitRequests.ask.handler(by(askForMore)),
  grant: guarded.limitRequests.grant.handler(by(answerLimitRequest)),
  decline: guarded.limitRequests.decline.handler(
    by((services, actor, { id }) => answerLimitRequest(services, actor, { id })),
  ),
  dismiss: guarded.limitRequests.dismiss.handler(by(dismissLimitRequest)),
};

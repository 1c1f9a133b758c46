import { NotFoundError, UnprocessableEntityError, type Lithic } from 'lithic';
import type { CardIssuer } from '../../ports/card-issuer';
import type { ApprovalEvent } from '../../ports/partner-events';
import type { LithicClient } from './client';

export const approvalEventOf = ({
  authentication_object: asked,
  challenge,
}: Lithic.ThreeDSAuthenticationChallengeWebhookEvent): ApprovalEvent => ({
  type: 'approval.requested',
  approvalId: asked.token,
  cardId: asked.card_token,
  merchant: asked.merchant.name ?? '',
  minor: asked.transaction?.amount || null,
  currency: asked.transaction?.currency ?? 'USD',
  expiresAt: challenge.expiry_time,
});

export const approvalCalls = ({ call }: LithicClient): Pick<CardIssuer, 'answerApproval'> => ({
  answerApproval: (token, approved, signal) =>
    call(({ threeDS }) =>
      threeDS.decisioning
        .challengeResponse(
          { token, challenge_response: approved ? 'APPROVE' : 'DECLINE_BY_CUSTOMER' },
          { signal },
        )
        .asResponse()
        .then(
          () => 'taken' as const,
          (error: unknown) => {
            if (error instanceof UnprocessableEntityError || error instanceof NotFoundError)
              return 'over' as const;
            throw error;
          },
        ),
    ),
});

import {
  check,
  identityDocument,
  isInUs,
  isVerified,
  personalDetails,
  type IdentityDocument,
  type Me,
  type PersonalDetails,
} from '@family/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDraft, useWatchedDraft } from '../../api/drafts';
import { useMe } from '../../api/me';

export const photoNames = ['frontPhoto', 'backPhoto', 'selfie', 'proofPhoto'] as const;
export type PhotoName = (typeof photoNames)[number];

export const onboardingSteps = [
  'details',
  'fees',
  'agreements',
  'document',
  'pin',
  'summary',
] as const;
export type StepName = (typeof onboardingSteps)[number];

export interface Answers {
  details?: Partial<PersonalDetails>;
  /** Counts the edits on the details step, so that the ID step can tell when its copy of them is stale. */
  detailsEdits?: number;
  /** Saved even though the tax ID itself is not, so that we know to ask for it again. */
  gaveTaxId?: boolean;
  /** True if an ID number was given before the app last started, so that it and the photos have been lost. */
  lostDocument?: boolean;
  consent?: boolean;
  document?: Partial<IdentityDocument> & { proofPhoto?: string };
  pin?: string;
  /** True if the answers have not been edited since they were submitted. */
  submitted?: boolean;
}

const NAME = 'onboarding';

/** The answers that may be saved to disk: all but the tax ID, ID number, photos and PIN. */
function withoutSecrets({ details, gaveTaxId, lostDocument, consent, document }: Answers): Answers {
  const { documentType, issuingCountry } = document ?? {};
  return {
    details: { ...details, taxId: undefined },
    gaveTaxId: gaveTaxId || Boolean(details?.taxId),
    lostDocument: lostDocument || Boolean(document?.documentNumber),
    consent,
    document: { documentType, issuingCountry },
  };
}

function lastSubmitted({ application, dob, country, address, phone }: Me): Answers {
  if (!dob || !country || !address) return {};
  const { documentType, issuingCountry, gaveTaxId, ...person } = application ?? {};
  return {
    details: { ...person, dob, country, address, phone: phone ?? undefined },
    gaveTaxId,
    lostDocument: true,
    consent: true,
    document: { documentType, issuingCountry },
    submitted: true,
  };
}

export function useAnswers() {
  const me = useMe();
  const whole = useDraft<Answers>(NAME, { secret: true });
  const saved = useDraft<Answers>(NAME);
  return useMemo(() => {
    const read = () => whole.read() ?? saved.read() ?? lastSubmitted(me);
    function amend(change: Answers) {
      const answers = { ...read(), submitted: false, ...change };
      whole.write(answers);
      saved.write(answers.submitted ? null : withoutSecrets(answers));
    }
    return { read, amend, forget: () => [whole, saved].forEach(({ clear }) => clear()) };
  }, [me, whole, saved]);
}

/** The current answers. The component rerenders whenever they change. */
export function useCurrentAnswers(): Answers {
  useWatchedDraft(NAME, { secret: true });
  return useAnswers().read();
}

/** Clears the answers once the person is approved. Until then they are kept for a second try. */
export function useForgetApprovedApplication(): void {
  const isApproved = isVerified(useMe().kycState);
  const forget = useEffectEvent(useAnswers().forget);
  useEffect(() => {
    if (isApproved) forget();
  }, [isApproved]);
}

/** The tax ID was needed or given, and is no longer in memory. The ID step then asks for it again. */
export const lacksTaxId = ({ details, gaveTaxId }: Answers) =>
  !details?.taxId && (Boolean(gaveTaxId) || isInUs(details?.country ?? ''));

const detailsBesidesTaxId = personalDetails.omit(['taxId']);

export function firstOpenStep(answers: Answers, { hasPin }: Me): StepName {
  const details = lacksTaxId(answers) ? detailsBesidesTaxId : personalDetails;
  if ('problems' in check(details, answers.details)) return 'details';
  if (!answers.consent) return 'agreements';
  if (lacksTaxId(answers) || 'problems' in check(identityDocument, answers.document))
    return 'document';
  return hasPin || answers.pin ? 'summary' : 'pin';
}

import {
  additionsFor,
  hasBackSide,
  identityNeeds,
  identityQuestions,
  proofsOfAddress,
  type IdentityAdditions,
  type IdentityNeed,
  type Me,
} from '@family/core';
import { Redirect } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWatch, type Control, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { BirthDateField } from '../../ui/birth-date-field';
import { Button } from '../../ui/button';
import { FormCountry, FormSelect, FormText, useCheckedForm } from '../../ui/form';
import { CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { openCase } from '../cases/support-links';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { WriteButton } from '../connection/notices';
import { AddressFields, PhoneField } from '../membership/address-fields';
import { DocumentFields, PhotoRow } from './document-fields';
import { NameFields, TaxIdField } from './person-fields';
import { FieldProblems, useSubmitForCheck, useSubmitWithCodes } from './submitting';

/** Asks for just what the identity check says is missing. */
export function AdditionsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const api = useApi();
  const submitForCheck = useSubmitForCheck();
  const [{ kycNeeds, kycRejection, kycComment }] = useState(me);

  const [isEdited, setIsEdited] = useState(false);
  const guard = useUnsavedChangesGuard(isEdited);
  const send = useSubmitWithCodes(
    (additions: IdentityAdditions) =>
      submitForCheck((confirmation) => {
        guard.release();
        return api.identity.add.call({ ...additions, confirmation });
      }),
    (additions) => additions.contactDetails?.phone,
  );
  const shape = useMemo(() => additionsFor(kycNeeds), [kycNeeds]);
  const { control, submit } = useCheckedForm(shape, {
    initial: knownAnswers(me),
    onEdit: () => setIsEdited(true),
  });

  if (kycNeeds.length === 0) return <Redirect href="/onboarding/status" />;
  return (
    <Screen
      title={t('verification.more.title')}
      footer={
        <>
          <FieldProblems of={send.error} />
          <WriteButton
            write={send}
            label={t('onboarding.summary.submit')}
            onPress={() => submit(send.run)}
          />
        </>
      }
    >
      <Text colour="soft">{t(`verification.fix.${kycRejection ?? 'details_missing'}`)}</Text>
      {kycComment && <Notice title={t('verification.reviewerSays')}>{kycComment}</Notice>}
      {identityNeeds
        .filter((need) => kycNeeds.includes(need))
        .map((need) => (
          <Addition key={need} need={need} control={control} />
        ))}
      <Button kind="link" label={t('verification.more.cannot')} onPress={() => openCase({})} />
      {guard.question}
      {send.sheet}
    </Screen>
  );
}

function knownAnswers({
  kycNeeds,
  country,
  address,
  phone,
  application,
}: Me): DefaultValues<IdentityAdditions> {
  const known = {
    name: application,
    tax: { country },
    contactDetails: { country, address: address ?? {}, phone },
    document: application,
  };
  return Object.fromEntries(
    Object.entries(known).filter(
      ([need, value]) => value && kycNeeds.some((asked) => asked === need),
    ),
  );
}

function Addition({ need, control }: { need: IdentityNeed; control: Control<IdentityAdditions> }) {
  const { t } = useTranslation();
  const country = useMe().country ?? '';
  const documentType = useWatch({ control, name: 'document.documentType' });

  switch (need) {
    case 'name':
      return <NameFields control={control} pathOf={(name) => `name.${name}` as const} />;
    case 'dob':
      return <BirthDateField control={control} name={need} label={t('onboarding.details.dob')} />;
    case 'nationality':
      return (
        <FormCountry control={control} name={need} label={t('onboarding.details.nationality')} />
      );
    case 'contactDetails':
      return (
        <>
          <PhoneField control={control} name="contactDetails.phone" />
          <AddressFields
            control={control}
            pathOf={(part) => `contactDetails.address.${part}` as const}
            country={country}
          />
        </>
      );
    case 'tax':
      return (
        <TaxIdField
          control={control}
          pathOf={(name) => `tax.${name}` as const}
          country={country}
          hint={t('onboarding.details.taxIdHint')}
        />
      );
    case 'document':
      return (
        <>
          <DocumentFields control={control} pathOf={(name) => `document.${name}` as const} />
          <CardList>
            <PhotoRow control={control} name="document.frontPhoto" photo="frontPhoto" />
            {hasBackSide(documentType) && (
              <PhotoRow control={control} name="document.backPhoto" photo="backPhoto" />
            )}
          </CardList>
        </>
      );
    case 'selfie':
      return (
        <CardList>
          <PhotoRow control={control} name={need} photo="selfie" />
        </CardList>
      );
    case 'proofOfAddress':
      return (
        <>
          <FormSelect
            control={control}
            name="proofOfAddress.kind"
            label={t('verification.more.proofKind')}
            hint={t('verification.more.proofHint')}
            options={proofsOfAddress.map((value) => ({
              value,
              label: t(`verification.more.proofs.${value}`),
            }))}
          />
          <CardList>
            <PhotoRow control={control} name="proofOfAddress.photo" photo="proofPhoto" />
          </CardList>
        </>
      );
    case 'accountPurpose':
      return (
        <FormText control={control} name={need} label={t('identityQuestions.accountPurpose')} />
      );
    case 'sourceOfFunds':
    case 'sourceOfWealth':
    case 'paymentsPerMonth':
    case 'dollarsPerMonth':
    case 'yearlyIncome':
    case 'netWorth':
    case 'publicOffice':
      return (
        <FormSelect
          control={control}
          name={need}
          label={t(`identityQuestions.${need}`)}
          options={identityQuestions[need].map((value) => ({
            value,
            label: t(`identityAnswers.${value}`),
          }))}
        />
      );
  }
}

import {
  hasBackSide,
  identityDocument,
  personalDetails,
  type IdentityDocument,
  type PersonalDetails,
} from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Button } from '../../ui/button';
import { useCheckedForm } from '../../ui/form';
import { CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { AskFirstSheet } from '../confirmation/ask-first';
import { DocumentFields, PhotoRow } from './document-fields';
import { lacksTaxId, useAnswers, useCurrentAnswers } from './draft';
import { TaxIdField } from './person-fields';
import { Step } from './step';

type Values = IdentityDocument & Pick<PersonalDetails, 'taxId' | 'hasUsTaxId' | 'country'>;

const shape = identityDocument.concat(personalDetails.pick(['country', 'hasUsTaxId', 'taxId']));

/** The form has a copy of the tax ID, and can stay open beneath the details step. So it starts again when that is edited. */
export const DocumentScreen = () => <DocumentForm key={useCurrentAnswers().detailsEdits} />;

function DocumentForm() {
  const { t } = useTranslation();
  const { hasPin } = useMe();
  const { amend } = useAnswers();
  const answers = useCurrentAnswers();
  const { details, document, pin } = answers;
  const country = details?.country ?? '';
  const [asksTaxId] = useState(() => lacksTaxId(answers));
  const [isAgain] = useState(answers.lostDocument && !document?.documentNumber);
  const [withoutTaxId, setWithoutTaxId] = useState<Values>();

  const keep = ({ taxId, hasUsTaxId, country: _known, ...typed }: Partial<Values>) =>
    amend({ document: typed, details: { ...details, taxId, hasUsTaxId } });
  const { control, submit } = useCheckedForm(shape, {
    initial: {
      ...document,
      issuingCountry: document?.issuingCountry ?? details?.nationality,
      country: details?.country,
      hasUsTaxId: details?.hasUsTaxId,
      taxId: details?.taxId,
    },
    onEdit: keep,
  });

  const documentType = useWatch({ control, name: 'documentType' });

  function proceed(values: Values) {
    keep(values);
    amend({ gaveTaxId: Boolean(values.taxId) });
    router.push(hasPin || pin ? '/onboarding/summary' : '/onboarding/pin');
  }
  const proceedOrAsk = (values: Values) =>
    asksTaxId && !values.taxId ? setWithoutTaxId(values) : proceed(values);

  return (
    <Step
      name="document"
      footer={<Button label={t('actions.continue')} onPress={() => submit(proceedOrAsk)} />}
    >
      {isAgain && <Notice>{t('onboarding.document.again')}</Notice>}
      <DocumentFields control={control} pathOf={(name) => name} />
      {asksTaxId && (
        <TaxIdField
          control={control}
          pathOf={(name) => name}
          country={country}
          hint={t('onboarding.document.taxIdAgain')}
        />
      )}
      {withoutTaxId && (
        <AskFirstSheet
          {...t('onboarding.details.withoutTaxId', { returnObjects: true })}
          onYes={() => proceed(withoutTaxId)}
          onClose={() => setWithoutTaxId(undefined)}
        />
      )}
      <CardList>
        <PhotoRow control={control} name="frontPhoto" photo="frontPhoto" />
        {hasBackSide(documentType) && (
          <PhotoRow control={control} name="backPhoto" photo="backPhoto" />
        )}
        <PhotoRow control={control} name="selfie" photo="selfie" />
      </CardList>
    </Step>
  );
}

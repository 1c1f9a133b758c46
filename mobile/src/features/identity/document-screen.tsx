import {
  documentTypes,
  hasBackSide,
  identityDocument,
  taxIdIn,
  type IdentityDocument,
  type PersonalDetails,
} from '@family/core';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Button } from '../../ui/button';
import { FormCountry, FormSelect, FormText, useBoundField, useCheckedForm } from '../../ui/form';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { AskFirstSheet } from '../confirmation/ask-first';
import { lacksTaxId, photoNames, useAnswers, useCurrentAnswers, type PhotoName } from './draft';
import { Step } from './step';
import { TaxIdField } from './tax-id-field';

type Values = IdentityDocument & Pick<PersonalDetails, 'taxId'>;

export function DocumentScreen() {
  const { t } = useTranslation();
  const { hasPin } = useMe();
  const { amend } = useAnswers();
  const answers = useCurrentAnswers();
  const { details, document, pin } = answers;
  const country = details?.country ?? '';
  const [asksTaxId] = useState(() => lacksTaxId(answers));
  const [withoutTaxId, setWithoutTaxId] = useState<IdentityDocument>();

  const shape = useMemo(() => identityDocument.shape({ taxId: taxIdIn(country) }), [country]);
  const keep = ({ taxId, ...typed }: Partial<Values>) =>
    amend({ document: typed, details: { ...details, taxId } });
  const { control, getValues, setValue, submit } = useCheckedForm(shape, {
    initial: {
      ...document,
      issuingCountry: document?.issuingCountry ?? details?.nationality,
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

  // The camera screen stores photos in the onboarding answers. Copy them into this form.
  useEffect(() => {
    for (const name of photoNames) {
      const photo = document?.[name];
      if (photo && photo !== getValues(name)) setValue(name, photo, { shouldValidate: true });
    }
  }, [document, getValues, setValue]);

  return (
    <Step
      name="document"
      footer={<Button label={t('actions.continue')} onPress={() => submit(proceedOrAsk)} />}
    >
      <FormSelect
        control={control}
        name="documentType"
        label={t('onboarding.document.type')}
        options={documentTypes.map((value) => ({
          value,
          label: t(`onboarding.document.types.${value}`),
        }))}
      />
      <FormText
        control={control}
        name="documentNumber"
        label={t('onboarding.document.number')}
        autoComplete="off"
        autoCapitalize="characters"
      />
      <FormCountry
        control={control}
        name="issuingCountry"
        label={t('onboarding.document.issuingCountry')}
      />
      {asksTaxId && (
        <TaxIdField
          control={control}
          name="taxId"
          country={country}
          hint={t('onboarding.document.taxIdAgain')}
        />
      )}
      {withoutTaxId && (
        <AskFirstSheet
          {...t('onboarding.document.withoutTaxId', { returnObjects: true })}
          onYes={() => proceed(withoutTaxId)}
          onClose={() => setWithoutTaxId(undefined)}
        />
      )}
      <CardList>
        <PhotoRow control={control} name="frontPhoto" />
        {hasBackSide(documentType) && <PhotoRow control={control} name="backPhoto" />}
        <PhotoRow control={control} name="selfie" />
      </CardList>
    </Step>
  );
}

function PhotoRow({ control, name }: { control: Control<Values>; name: PhotoName }) {
  const { t } = useTranslation();
  const { value, error } = useBoundField({ control, name });
  return (
    <ListRow
      badge={
        value
          ? { icon: 'check', tone: 'good' }
          : { icon: 'camera', tone: error ? 'trouble' : 'brand' }
      }
      title={t(`onboarding.photos.${name}.title`)}
      subtitle={error ?? t(value ? 'onboarding.document.retake' : 'onboarding.document.take')}
      subtitleColour={error ? 'trouble' : 'soft'}
      value={value ? <Thumbnail jpeg={value} /> : null}
      onPress={() => router.push({ pathname: '/onboarding/camera', params: { photo: name } })}
    />
  );
}

import { documentTypes, hasBackSide, identityDocument, type IdentityDocument } from '@family/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormCountry, FormSelect, FormText, useBoundField, useCheckedForm } from '../../ui/form';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { useMe } from '../account/me';
import { photoNames, useDraft, type PhotoName } from './draft';
import { Step } from './step';

export function DocumentScreen() {
  const { t } = useTranslation();
  const { hasPin } = useMe();
  const [{ details, documentAsTyped, photos, pin }, amend] = useDraft();
  const initial = { issuingCountry: details?.nationality, ...documentAsTyped };
  const { control, setValue, submit } = useCheckedForm(identityDocument, { initial });
  function proceed(document: IdentityDocument) {
    amend({ document });
    router.push(hasPin || pin ? '/onboarding/summary' : '/onboarding/pin');
  }
  const [documentType, documentNumber, issuingCountry] = useWatch({
    control,
    name: ['documentType', 'documentNumber', 'issuingCountry'],
  });
  useEffect(
    () => amend({ documentAsTyped: { documentType, documentNumber, issuingCountry } }),
    [amend, documentType, documentNumber, issuingCountry],
  );

  // Photos are taken on a screen of their own, and come back through the draft.
  useEffect(() => {
    for (const name of photoNames)
      if (photos?.[name]) setValue(name, photos[name], { shouldValidate: true });
  }, [photos, setValue]);

  return (
    <Step
      name="document"
      footer={<Button label={t('actions.continue')} onPress={() => submit(proceed)} />}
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
      <CardList>
        <PhotoRow control={control} name="frontPhoto" />
        {hasBackSide(documentType) && <PhotoRow control={control} name="backPhoto" />}
        <PhotoRow control={control} name="selfie" />
      </CardList>
    </Step>
  );
}

function PhotoRow({ control, name }: { control: Control<IdentityDocument>; name: PhotoName }) {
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

import { documentTypes } from '@family/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormCountry,
  FormSelect,
  FormText,
  useBoundField,
  type Bound,
  type NestedFields,
} from '../../ui/form';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Caption } from '../../ui/text';
import { useCurrentAnswers, type PhotoName } from './draft';

export function DocumentFields<Values extends FieldValues>({
  control,
  pathOf,
}: NestedFields<Values, 'documentType' | 'documentNumber' | 'issuingCountry'>) {
  const { t } = useTranslation();
  const country: unknown = useWatch({ control, name: pathOf('issuingCountry') });
  return (
    <>
      <FormSelect
        control={control}
        name={pathOf('documentType')}
        label={t('onboarding.document.type')}
        options={documentTypes.map((value) => ({
          value,
          label: t(`onboarding.document.types.${value}`),
        }))}
      />
      {country === 'PH' && <Caption>{t('onboarding.document.inPhilippines')}</Caption>}
      <FormText
        control={control}
        name={pathOf('documentNumber')}
        label={t('onboarding.document.number')}
        autoComplete="off"
        autoCapitalize="characters"
      />
      <FormCountry
        control={control}
        name={pathOf('issuingCountry')}
        label={t('onboarding.document.issuingCountry')}
      />
    </>
  );
}

export function PhotoRow<Values extends FieldValues>({
  photo,
  ...bound
}: Omit<Bound<Values>, 'label'> & { photo: PhotoName }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useBoundField(bound);

  // The camera screen stores its photo in the onboarding answers. Copy it into this form.
  const taken = useCurrentAnswers().document?.[photo];
  useEffect(() => {
    if (taken && taken !== value) onChange(taken);
  }, [taken, value, onChange]);

  return (
    <ListRow
      badge={
        value
          ? { icon: 'check', tone: 'good' }
          : { icon: 'camera', tone: error ? 'trouble' : 'brand' }
      }
      title={t(`onboarding.photos.${photo}.title`)}
      subtitle={error ?? t(value ? 'onboarding.document.retake' : 'onboarding.document.take')}
      subtitleColour={error ? 'trouble' : 'soft'}
      value={value ? <Thumbnail jpeg={value} /> : null}
      onPress={() => router.push({ pathname: '/onboarding/camera', params: { photo } })}
    />
  );
}

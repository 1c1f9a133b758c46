import type { RejectionReason } from '@family/core';
import { string } from 'yup';
import type { IdentityCheck } from '../../ports/verification';
import { onError, type GridClient } from './client';
import { objectWithId } from './parse';

const documentTypes = {
  passport: 'PASSPORT',
  drivers_license: 'DRIVERS_LICENSE',
  national_id: 'NATIONAL_ID',
} as const;

const uploaded = objectWithId.shape({ documentType: string().required(), side: string() });

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

interface Image {
  jpeg: string;
  fields: Record<string, string>;
  ifRefused: RejectionReason;
}

/** Uploads the ID photos and the selfie. Returns Grid's reason if it rejects one, or null. */
export async function uploadDocuments(
  grid: GridClient,
  check: IdentityCheck,
  signal: AbortSignal,
): Promise<RejectionReason | null> {
  const holder = { documentHolder: check.customerId };
  const earlier = await grid.list('GET /documents', uploaded, { signal, query: holder });

  function upload({ jpeg, fields, ifRefused }: Image) {
    const replaced = earlier.find(
      ({ documentType, side }) => documentType === fields.documentType && side === fields.side,
    );
    const sending = replaced
      ? grid.send(`PUT /documents/${replaced.id}`, { signal, body: formOf(jpeg, fields) })
      : grid.send('POST /documents', { signal, body: formOf(jpeg, { ...fields, ...holder }) });
    return sending.then(() => null, onError({ DOCUMENT_REJECTED: ifRefused }));
  }
  const rejections = await Promise.all(imagesOf(check).map(upload));
  return rejections.find(Boolean) ?? null;
}

function imagesOf(check: IdentityCheck): Image[] {
  const { documentType, documentNumber, issuingCountry: country, frontPhoto, backPhoto } = check;
  const ofId = (jpeg: string, side?: 'FRONT' | 'BACK'): Image => ({
    jpeg,
    fields: {
      documentType: documentTypes[documentType],
      documentNumber,
      country,
      // We send the country as the issuing authority, because few people could name the agency.
      issuingAuthority: countryNames.of(country) ?? country,
      ...(side && { side }),
    },
    ifRefused: 'document_unreadable',
  });
  // Grid takes a Brazilian licence as one picture.
  const twoSided = backPhoto && !(documentType === 'drivers_license' && country === 'BR');
  return [
    ...(twoSided ? [ofId(frontPhoto, 'FRONT'), ofId(backPhoto, 'BACK')] : [ofId(frontPhoto)]),
    {
      jpeg: check.selfie,
      fields: { documentType: 'SELFIE', country },
      ifRefused: 'selfie_mismatch',
    },
  ];
}

function formOf(jpeg: string, fields: Record<string, string>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([Buffer.from(jpeg, 'base64')], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

import type { IdentityAdditions, IdentityDocument } from '@family/core';
import { string, type InferType } from 'yup';
import { onError, type GridClient } from './client';
import { objectWithId } from './parse';
import { rejectionFor, type Shortfall } from './verdicts';

const documentTypes = {
  passport: 'PASSPORT',
  drivers_license: 'DRIVERS_LICENSE',
  national_id: 'NATIONAL_ID',
  residence_permit: 'RESIDENCE_PERMIT',
  utility_bill: 'UTILITY_BILL',
  bank_statement: 'BANK_STATEMENT',
  lease: 'RENT_OR_LEASE_AGREEMENT',
  tax_return: 'TAX_RETURN',
} as const;

const rejectionByCode = {
  DOCUMENT_REJECTED: 'document_unreadable',
  LOW_QUALITY: 'document_unreadable',
  INCOMPLETE: 'document_unreadable',
  UNSUITABLE_DOCUMENT: 'other',
  DATA_MISMATCH: 'details_mismatch',
  EXPIRED: 'document_expired',
} as const;

const uploaded = objectWithId.shape({ documentType: string().required(), side: string() });
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

type Upload = Pick<IdentityAdditions, Image['need']> & { customerId: string; country: string };

interface Image {
  need: 'document' | 'selfie' | 'proofOfAddress';
  jpeg: string;
  fields: Record<string, string>;
}

type Stored = InferType<typeof uploaded>;

const isSameSide = ({ documentType, side }: Stored, { fields }: Image) =>
  documentType === fields.documentType && side === fields.side;

function needMetBy({ documentType }: Stored): Image['need'] | undefined {
  if (documentType === 'SELFIE') return 'selfie';
  if (['PASSPORT', 'DRIVERS_LICENSE', 'NATIONAL_ID', 'RESIDENCE_PERMIT'].includes(documentType))
    return 'document';
  return Object.values<string>(documentTypes).includes(documentType) ? 'proofOfAddress' : undefined;
}

/** Uploads the photos. If Grid rejects any, returns why and which are needed again. */
export async function uploadDocuments(grid: GridClient, given: Upload, signal: AbortSignal) {
  const holder = { documentHolder: given.customerId };
  const earlier = await grid.list('GET /documents', uploaded, { signal, query: holder });

  const images = imagesOf(given);
  // A rejected file counts against the customer until it is replaced, even by a document of another type.
  const outdated = earlier.filter(
    (stored) =>
      images.some(({ need }) => need === needMetBy(stored)) &&
      !images.some((image) => isSameSide(stored, image)),
  );

  async function upload(image: Image): Promise<Shortfall[]> {
    const { need, jpeg, fields } = image;
    const spare = outdated.findIndex((stored) => needMetBy(stored) === need);
    const replaced =
      earlier.find((stored) => isSameSide(stored, image)) ??
      (spare < 0 ? undefined : outdated.splice(spare, 1)[0]);
    const sending = replaced
      ? grid.send(`PUT /documents/${replaced.id}`, { signal, body: formOf(jpeg, fields) })
      : grid.send('POST /documents', { signal, body: formOf(jpeg, { ...fields, ...holder }) });
    const rejection = await sending.then(() => null, onError(rejectionByCode));
    return rejection ? [{ rejection, need }] : [];
  }

  const shortfalls = (await Promise.all(images.map(upload))).flat();
  // Grid can refuse to delete a file that it has reviewed.
  for (const { id } of outdated)
    await grid.send(`DELETE /documents/${id}`, { signal }).catch(onError({ 404: null, 409: null }));
  return shortfalls.length > 0 ? rejectionFor(shortfalls) : null;
}

function imagesOf({ document, selfie, proofOfAddress: proof, country }: Upload): Image[] {
  const images = document ? sidesOf(document) : [];
  if (selfie)
    images.push({
      need: 'selfie',
      jpeg: selfie,
      fields: { documentType: 'SELFIE', country: document?.issuingCountry ?? country },
    });
  if (proof)
    images.push({
      need: 'proofOfAddress',
      jpeg: proof.photo,
      fields: { documentType: documentTypes[proof.kind], country },
    });
  return images;
}

function sidesOf(document: Omit<IdentityDocument, 'selfie'>): Image[] {
  const { documentType, documentNumber, issuingCountry: country, frontPhoto, backPhoto } = document;
  const image = (jpeg: string, side?: 'FRONT' | 'BACK'): Image => ({
    need: 'document',
    jpeg,
    fields: {
      documentType: documentTypes[documentType],
      documentNumber,
      country,
      // We send the country as the issuing authority, because few people could name the agency.
      issuingAuthority: countryNames.of(country) ?? country,
      ...(side && { side }),
    },
  });
  // Grid takes a Brazilian licence as one picture.
  const twoSided = backPhoto && !(documentType === 'drivers_license' && country === 'BR');
  return twoSided ? [image(frontPhoto, 'FRONT'), image(backPhoto, 'BACK')] : [image(frontPhoto)];
}

function formOf(jpeg: string, fields: Record<string, string>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([Buffer.from(jpeg, 'base64')], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

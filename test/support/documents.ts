import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';

/** A file, over real HTTP. It throws unless the reply is 200. */
export async function download(url, { token = '' }, path) {
  const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`GET ${path}: ${await response.text()}`);
  return {
    type: response.headers.get('content-type'),
    name: /filename="(.*)"/.exec(response.headers.get('content-disposition'))?.[1],
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

export const statementOf = (url, who, period, format = 'pdf') =>
  download(url, who, `/v1/accounts/${who.accountId}/statements/${period}?format=${format}`);

export const receiptOf = (url, who, { id }) => download(url, who, `/v1/transfers/${id}/receipt`);

/** The receipts mailed to someone, oldest first, as the sandbox's inbox opens them. */
export async function mailedReceipts({ world, url }, { email }) {
  const mails = await world.outside.store
    .selectFrom('outside.mail')
    .select(['id', 'subject', 'text'])
    .where('to', '=', email)
    .where('pdf', 'is not', null)
    .orderBy('id')
    .execute();
  return Promise.all(
    mails.map(async ({ id, ...mail }) => ({
      ...mail,
      ...(await download(url, {}, `/dev/attachment?mail=${id}`)),
    })),
  );
}

/** The lines of each page of a PDF. */
export async function pagesOf({ bytes }) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.split('\n'));
}

/** A CSV's rows, by its headings. */
export const rowsOf = ({ bytes }, delimiter = ',') =>
  parse<Record<string, string>>(bytes, { bom: true, columns: true, delimiter });

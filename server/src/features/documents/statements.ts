import { monthsThrough, plusMonths, type StatementRequest } from '@family/core';
import { startOf } from '../../platform/days';
import { fileReply } from '../../platform/file-reply';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { monthOf } from '../membership/monthly-spending';
import { limitRate } from '../sign-in/limit-rate';
import { readStatement, totalsBefore } from './read-statement';
import { statementCsv } from './statement-csv';
import { statementPdf } from './statement-pdf';

export async function getStatement(
  services: Services,
  actor: Actor,
  { id, period, format = 'pdf' }: StatementRequest,
) {
  const { db, clock } = services;
  await requireAccess(db, actor, id, 'view_all');
  await limitRate(services, 'documentsPerUser', actor.userId);
  const statement = await readStatement(
    db,
    { accountId: id, period, readerId: actor.userId },
    clock.now(),
  );
  const words = await wordsForDevice(db, actor);

  const name = `statement-${period}.${format}`;
  return format === 'csv'
    ? fileReply(actor, {
        name,
        type: 'text/csv; charset=utf-8',
        content: statementCsv(statement, words),
      })
    : fileReply(actor, {
        name,
        type: 'application/pdf',
        content: statementPdf(statement, words, services),
      });
}

export async function listStatements(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  await requireAccess(db, actor, accountId, 'view_all');
  const { timeZone, createdAt, feesCents } = await db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const month = monthOf(clock.now(), timeZone);
  const previousMonth = plusMonths(month, -1);
  const feesBefore = async (first: string) =>
    (await totalsBefore(db, accountId, startOf(`${first}-01`, timeZone))).feesCents;
  const [atNewYear, atPrevious, atThis] = await Promise.all([
    feesBefore(`${month.slice(0, 4)}-01`),
    feesBefore(previousMonth),
    feesBefore(month),
  ]);

  return {
    months: monthsThrough(monthOf(createdAt, timeZone), month).toReversed(),
    previousMonth,
    previousMonthFeeCents: atThis - atPrevious,
    yearFeeCents: feesCents - atNewYear,
  };
}

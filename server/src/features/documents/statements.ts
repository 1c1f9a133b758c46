import { tz } from '@date-fns/tz';
import { plusDays, type StatementRequest } from '@family/core';
import { eachMonthOfInterval } from 'date-fns';
import { startOf } from '../../platform/days';
import { fileReply } from '../../platform/file-reply';
import { wordsForUser } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { monthOf } from '../membership/allowance';
import { limitRate } from '../sign-in/limit-rate';
import { readStatement, totalsBefore } from './read-statement';
import { statementCsv } from './statement-csv';
import { statementPdf } from './statement-pdf';

export async function getStatement(
  services: Services,
  actor: Actor,
  { id, period, format = 'pdf' }: StatementRequest,
) {
  const { db, clock, settings } = services;
  await requireAccess(db, actor, id, 'view_all');
  await limitRate(services, 'documentsPerUser', actor.userId);
  const statement = await readStatement(db, id, period, clock.now());
  const words = await wordsForUser(db, actor.userId);

  const name = `statement-${period}.${format}`;
  return format === 'csv'
    ? fileReply({ name, type: 'text/csv; charset=utf-8', content: statementCsv(statement, words) })
    : fileReply({
        name,
        type: 'application/pdf',
        content: statementPdf(statement, words, settings),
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
  const now = clock.now();
  const month = monthOf(now, timeZone);
  const previousMonth = plusDays(`${month}-01`, -1).slice(0, 7);
  const feesBefore = async (first: string) =>
    (await totalsBefore(db, accountId, startOf(`${first}-01`, timeZone))).feesCents;

  return {
    months: eachMonthOfInterval({ start: now, end: createdAt }, { in: tz(timeZone) }).map((start) =>
      monthOf(start, timeZone),
    ),
    previousMonth,
    previousMonthFeeCents: (await feesBefore(month)) - (await feesBefore(previousMonth)),
    yearFeeCents: feesCents - (await feesBefore(`${month.slice(0, 4)}-01`)),
  };
}

import { plusDays, plusMonths } from '@family/core';
import { sql } from 'kysely';
import { runDaily } from '../../platform/daily-tasks';
import type { Database } from '../../platform/database';
import { dayOf, startOf } from '../../platform/days';
import { warnOf } from '../../platform/log';
import type { Services } from '../../services';
import { ownerOf } from '../membership/members';
import { mailOnce } from './deliveries';
import { readStatement } from './read-statement';
import { statementPdf } from './statement-pdf';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailStatement: { accountId: string; month: string };
    }
  }
}

/** The partner wants a month's statements to go out on the 4th or 5th of the next. */
const DAYS_UNTIL_FINAL = 3;

const lastFinalMonth = (moment: Date, zone: string) =>
  plusMonths(plusDays(dayOf(moment, zone), -DAYS_UNTIL_FINAL).slice(0, 7), -1);

export const scheduleStatementsIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'statements', now }, async ({ since }) => {
    const zone = services.payments.disclosures.statementZone;
    const last = lastFinalMonth(now, zone);
    for (
      let month = plusMonths(lastFinalMonth(since, zone), 1);
      month <= last;
      month = plusMonths(month, 1)
    )
      await scheduleStatements(services.db, month, zone);
  });

/**
 * A statement is due for each account whose money moved in the month, and at the end of a quarter for
 * every open account. The jobs run one at a time, and after all others, so that they delay nothing.
 */
function scheduleStatements(db: Database, month: string, zone: string) {
  const [start, end] = [startOf(`${month}-01`, zone), startOf(`${plusMonths(month, 1)}-01`, zone)];
  const endsQuarter = Number(month.slice(5)) % 3 === 0;
  return sql`
    select count(graphile_worker.add_job(
      'mailStatement', json_build_object('accountId', id, 'month', ${month}::text), queue_name => 'statements', priority => 1
    ))
    from accounts
    where created_at < ${end} and (${endsQuarter} and status <> 'closed' and exists (
      select from users where id = owner_id and (kyc_state = 'approved' or last_posted_at is not null)
    ) or exists (
      select from entries
      where account_id = accounts.id and ledger_account in ('spendable', 'family_cash') and posted_at >= ${start} and posted_at < ${end}
    ))`.execute(db);
}

export async function mailStatement(
  services: Services,
  { accountId, month }: GraphileWorker.Tasks['mailStatement'],
): Promise<void> {
  const { db, clock, log, payments, timeLimit } = services;
  const { id: userId, customerId } = await ownerOf(db, accountId);

  const deliveredAt = await mailOnce(
    services,
    { key: `statement:${accountId}:${month}`, userId, evenAfterLeaving: true },
    async (words, legalName) => {
      const statement = await readStatement(
        db,
        { accountId, period: month, zone: payments.disclosures.statementZone },
        clock.now(),
      );
      // We hold no account number for someone who never asked for theirs, or who has left.
      const details = await payments
        .issueDetails('ach_wire', customerId, timeLimit())
        .catch(warnOf(log, 'Could not read an account number'));
      const issued = {
        ...statement,
        holder: legalName ?? '',
        last4:
          (typeof details === 'object' && details?.accountNumber?.slice(-4)) || statement.last4,
        issuedOn: dayOf(clock.now(), statement.timeZone),
      };
      return {
        subject: words.t('mail.statement.subject', { month }),
        text: words.t('mail.statement.text', { month, cents: statement.closingCents }),
        attachment: {
          name: `statement-${month}.pdf`,
          type: 'application/pdf',
          content: statementPdf(issued, words, services),
        },
      };
    },
  );
  if (deliveredAt) await payments.confirmStatement({ customerId, month, deliveredAt }, timeLimit());
}

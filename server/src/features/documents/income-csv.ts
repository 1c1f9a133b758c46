import { formatRate, localCurrencyOf, targetMinorFor, type YearRequest } from '@family/core';
import { fileReply } from '../../platform/file-reply';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { ownerOf } from '../membership/members';
import { limitRate } from '../sign-in/limit-rate';
import { csvWriter } from './csv-writer';
import { isIncomeRail, readYearStatement } from './read-year';
import { lineOf, type Line } from './statement-lines';

const columns = [
  'date',
  'type',
  'payerName',
  'counterparty',
  'memo',
  'note',
  'originalAmount',
  'originalCurrency',
  'amount',
  'homeAmount',
  'homeCurrency',
  'homeRate',
] as const;

/** A year's deposits and rewards. Where we recorded that day's rate, each has its value in the owner's home currency. */
export async function getIncome(services: Services, actor: Actor, request: YearRequest) {
  const { db, clock } = services;
  const statement = await readYearStatement(db, actor, request, clock.now());
  await limitRate(services, 'documentsPerUser', actor.userId);
  const words = await wordsForDevice(db, actor);
  const home = localCurrencyOf((await ownerOf(db, request.accountId)).country ?? undefined);
  const recorded = home
    ? await db
        .selectFrom('dailyRates')
        .selectAll()
        .where('currency', '=', home)
        .where((eb) => eb.between('day', statement.firstDay, statement.lastDay))
        .execute()
    : [];
  const rates = new Map(recorded.map(({ day, rate }) => [day, rate]));
  const { figure, csv } = csvWriter(columns, words.locale);

  function homeValueOf({ day, original, amountCents }: Line) {
    const [rate, sign] = [rates.get(day), Math.sign(amountCents)];
    if (home && original?.currency === home)
      return { homeAmount: figure(sign * original.minor, home), homeCurrency: home };
    if (!home || !rate) return {};
    return {
      homeAmount: figure(
        sign * targetMinorFor(Math.abs(amountCents), { currency: home, rate }),
        home,
      ),
      homeCurrency: home,
      homeRate: { figure: formatRate(rate, words.locale) },
    };
  }

  async function* content() {
    yield csv(
      [Object.fromEntries(columns.map((key) => [key, words.t(`statement.columns.${key}`)]))],
      true,
    );
    for await (const page of statement.pages) {
      const income = page.filter(
        ({ rail, depositState }) => rail === 'rewards' || (depositState && isIncomeRail(rail)),
      );
      yield csv(
        income.map((row) => {
          const line = lineOf(row, statement.timeZone, words);
          const { original, amountCents } = line;
          return {
            ...row,
            ...homeValueOf(line),
            date: line.day,
            type: line.type,
            counterparty: line.counterparty,
            originalAmount:
              original && figure(Math.sign(amountCents) * original.minor, original.currency),
            originalCurrency: original?.currency,
            amount: figure(amountCents),
          };
        }),
      );
    }
  }
  return fileReply(actor, {
    name: `income-${request.year}.csv`,
    type: 'text/csv; charset=utf-8',
    content: content(),
  });
}

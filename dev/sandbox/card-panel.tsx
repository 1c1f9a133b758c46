import type { PurchaseEvent } from '@family/server';
import { useState } from 'react';
import type { SandboxState } from '../sandbox-state';
import { minorOf, money } from './amounts';
import { Action, inWords, Panel, tell } from './controls';

function describePurchase({ heldCents, clearedCents, refundedCents, declined }: PurchaseEvent) {
  if (heldCents > 0) return { word: 'held', acts: { Clear: 'clear', Expire: 'expire' } };
  if (refundedCents > 0) return { word: 'refunded', acts: {} };
  if (clearedCents > 0) return { word: 'cleared', acts: { Refund: 'refund' } };
  return { word: declined ? `declined: ${inWords(declined.reason)}` : 'released', acts: {} };
}

const ways = {
  'At a pharmacy': { mcc: '5912' },
  'At a market that takes part payment': { mcc: '5411', acceptsPartial: true },
  'At a cash machine': { mcc: '6011', surchargeCents: 3_00 },
  Online: { mcc: '5999', isOnline: true },
  'Online, with approval in the app': { mcc: '5999', needsApproval: true },
  'At a casino': { mcc: '7995' },
  'At a money transfer shop': { mcc: '4829' },
  'With the wrong PIN': { mistake: 'wrong_pin' },
  'With the wrong security code': { mistake: 'wrong_cvv' },
};

export function CardPanel({ state: { person, purchases } }: { state: SandboxState }) {
  const { cardId, currency = 'USD' } = person ?? {};
  const [merchant, setMerchant] = useState('Town Pharmacy');
  const [price, setPrice] = useState(currency === 'PHP' ? '3384' : '60');
  const [way, setWay] = useState('At a pharmacy');

  async function swipe() {
    const how = new Map(Object.entries(ways)).get(way);
    await tell('purchases', {
      cardId,
      merchant,
      currency,
      merchantMinor: minorOf(price, currency),
      ...how,
    });
    return how && 'needsApproval' in how ? 'Now approve or refuse it on their phone.' : undefined;
  }

  async function inquire() {
    const { availableCents, reason = '' } = await tell<{
      availableCents?: number;
      reason?: string;
    }>('purchases', { cardId, merchant, isBalanceInquiry: true });
    return availableCents === undefined
      ? `The machine refused: ${inWords(reason)}.`
      : `The machine showed ${money(availableCents, 'USD')}.`;
  }

  return (
    <Panel title="Pay with their card" person={person}>
      <div className="row">
        <label>
          Shop
          <input value={merchant} onChange={(event) => setMerchant(event.target.value)} />
        </label>
        <label className="short">
          Price in {currency}
          <input
            value={price}
            inputMode="decimal"
            onChange={(event) => setPrice(event.target.value)}
          />
        </label>
        <label>
          How
          <select value={way} onChange={(event) => setWay(event.target.value)}>
            {Object.keys(ways).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <Action main label="Swipe" act={swipe} disabled={!cardId} />
        <Action label="Ask a machine for the balance" act={inquire} disabled={!cardId} />
      </div>

      {!cardId && <p className="soft">This person has no card yet.</p>}
      <ul>
        {purchases.map(({ event, event: { purchaseId }, dispute }) => {
          const { word, acts } = describePurchase(event);
          return (
            <li key={purchaseId}>
              <span>
                {money(event.merchantMinor, event.merchantCurrency)} · {word}
                <small>{event.merchant}</small>
              </span>
              {Object.entries(acts).map(([label, act]) => (
                <Action
                  key={label}
                  label={label}
                  act={() => tell('purchases/change', { purchaseId, act })}
                />
              ))}
              {dispute === 'filed' &&
                ['won', 'lost'].map((outcome) => (
                  <Action
                    key={outcome}
                    label={`Dispute ${outcome}`}
                    act={() => tell('disputes', { purchaseId, outcome })}
                  />
                ))}
            </li>
          );
        })}
      </ul>
    </Panel>
  );
}

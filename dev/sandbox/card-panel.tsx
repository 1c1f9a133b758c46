import type { PurchaseEvent } from '@family/server';
import { useState } from 'react';
import type { SandboxState } from '../sandbox-state';
import { minorOf, money } from './amounts';
import { Action, Panel, tell } from './controls';

function describePurchase({ heldCents, clearedCents, refundedCents, declined }: PurchaseEvent) {
  if (heldCents > 0) return { word: 'held', acts: { Clear: 'clear', Expire: 'expire' } };
  if (refundedCents > 0) return { word: 'refunded', acts: {} };
  if (clearedCents > 0) return { word: 'cleared', acts: { Refund: 'refund' } };
  return { word: declined ? `declined: ${declined.reason}` : 'released', acts: {} };
}

export function CardPanel({ state: { person, purchases } }: { state: SandboxState }) {
  const { cardId, currency = 'USD' } = person ?? {};
  const [merchant, setMerchant] = useState('Town Pharmacy');
  const [price, setPrice] = useState(currency === 'PHP' ? '3384' : '60');
  const swipe = async () =>
    tell('purchases', { cardId, merchant, currency, merchantMinor: minorOf(price, currency) });

  return (
    <Panel title="Pay with their card">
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
        <Action main label="Swipe" act={swipe} disabled={!cardId} />
      </div>
      {!cardId && <p className="soft">This person has no card yet.</p>}
      <ul>
        {purchases.map(({ event, event: { purchaseId } }) => {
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
            </li>
          );
        })}
      </ul>
    </Panel>
  );
}

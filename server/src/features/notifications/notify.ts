import type { LiveSubject, NoticeKind } from '@family/core';
import { publish } from '../../platform/channel';
import type { Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';

export interface Notice {
  kind: NoticeKind;
  /** The user it is for, if not the one whose change it is. */
  to?: string;
  cents?: number;
  name?: string;
}

export interface Change {
  about: LiveSubject;
  id: string;
  /** Whose it is. */
  userId: string;
  /** With this, it also reaches the members who may see that person's activity. */
  accountId?: string;
}

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailNotice: { userId: string; notice: Notice };
    }
  }
}

/**
 * The one way to tell anyone anything. Open screens hear of the change, and a notice goes to the
 * person by mail. Both happen exactly if `tx` commits, and neither can hold it up.
 */
export async function notify(tx: Tx, ...changes: (Change & { notice?: Notice })[]): Promise<void> {
  await publish(
    tx,
    changes.map(({ about, id, userId, accountId }) =>
      JSON.stringify({ about, id, userId, accountId }),
    ),
  );
  await enqueue(
    tx,
    'mailNotice',
    changes.flatMap(({ userId, notice }) =>
      notice ? [{ userId: notice.to ?? userId, notice }] : [],
    ),
  );
}

import type { Services } from '../../services';

export async function forgetExpired({ db }: Services, now: Date): Promise<void> {
  for (const table of ['signInCodes', 'sessions', 'rateLimits'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}

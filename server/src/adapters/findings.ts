import type { Finding } from '../ports/findings';

export type Answer = Omit<Finding, 'point'>;

export const answerThat = (isAsAssumed: boolean, detail: string): Answer => ({
  outcome: isAsAssumed ? 'confirmed' : 'problem',
  detail,
});

export const unsettled = (detail: string): Answer => ({ outcome: 'unsettled', detail });

/** Runs the checks in order. One that throws is a problem, and if that is the first, the rest are skipped. */
export async function runChecks(checks: Record<string, () => Promise<Answer>>): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const [point, check] of Object.entries(checks)) {
    findings.push({
      point,
      ...(await check().catch((error: unknown) => answerThat(false, String(error)))),
    });
    if (findings[0]?.outcome === 'problem') break;
  }
  return findings;
}

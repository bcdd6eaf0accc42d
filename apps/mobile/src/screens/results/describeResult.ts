import type { Result } from '@orienteering/core';
import { i18n } from '../../i18n';
import { formatElapsed } from '../../utils/format';

/** On one line, such as "78 points · 15:37". */
export function describeResult(result: Pick<Result, 'status' | 'points' | 'elapsedS'>): string {
  const { status, points, elapsedS } = result;
  return [
    status !== 'finished' && i18n.t(`common.status.${status}`),
    points !== null && i18n.t('common.points', { count: points }),
    elapsedS !== null && formatElapsed(elapsedS),
  ]
    .filter(Boolean)
    .join(' · ');
}

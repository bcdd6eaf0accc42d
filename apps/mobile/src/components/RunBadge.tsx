import type { RunStatus } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme';
import { Badge } from './kit';

const TONES: Record<RunStatus, Tone> = {
  registered: 'neutral',
  running: 'info',
  finished: 'brand',
  mispunch: 'danger',
  dnf: 'neutral',
};

export function RunBadge({ status }: { status: RunStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={TONES[status]} />;
}

import type { RunNote } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLength } from '../utils/format';
import { Detail } from './kit';

/** What a reader of a result should know about it, a line each. */
export function RunNotes(run: { notes: readonly RunNote[]; adjusted?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {run.adjusted && <Detail icon="create-outline" text={t('summary.notes.adjusted')} />}
      {run.notes.map((note) => (
        <Detail
          key={note.kind}
          icon="information-circle-outline"
          text={t(`summary.notes.${note.kind}`, {
            distance: 'distanceM' in note ? formatLength(note.distanceM) : '',
          })}
        />
      ))}
    </>
  );
}

import { format } from 'date-fns';
import type { ReactElement } from 'react';
import {
  CONTROL_HEIGHT,
  font,
  radius,
  space,
  useColors,
  useScheme,
  useTextScale,
} from '../../theme';
import { FieldFrame } from '../kit';
import type { DateTimeFieldProps } from './types';

/** Any larger, and a date with its time no longer fits across a small phone. */
const MOST_SCALE = 1.3;

export function DateTimeField({ label, value, onChange, error }: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  return (
    <FieldFrame label={label} error={error}>
      <input
        type="datetime-local"
        aria-label={label}
        // Without a limit, the year takes six digits before the caret moves on.
        max="9999-12-31T23:59"
        value={Number.isNaN(value) ? '' : format(value, "yyyy-MM-dd'T'HH:mm")}
        onChange={({ target }) => onChange(new Date(target.value).getTime())}
        style={{
          boxSizing: 'border-box',
          height: CONTROL_HEIGHT,
          paddingInline: space.md,
          border: `1px solid ${error ? colors.danger : colors.fieldLine}`,
          borderRadius: radius.md,
          outlineColor: colors.brand,
          background: colors.surface,
          color: colors.text,
          colorScheme: useScheme(),
          font: `${16 * Math.min(useTextScale(), MOST_SCALE)}px ${font.regular}`,
        }}
      />
    </FieldFrame>
  );
}

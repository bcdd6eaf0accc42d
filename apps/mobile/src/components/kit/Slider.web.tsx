import type { ReactElement } from 'react';
import { TOUCH_TARGET, useColors } from '../../theme';
import type { SliderProps } from './Slider';

/** The library's browser slider takes no keys and tells screen readers no value. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        flex: 1,
        minWidth: 0,
        height: TOUCH_TARGET,
        margin: 0,
        accentColor: useColors().brand,
      }}
    />
  );
}

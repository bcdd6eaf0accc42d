import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../kit';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A whole number, or null while the field is empty. Any other key changes nothing. */
export function NumberField({ value, onChange, ...props }: NumberFieldProps): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      maxLength={4}
      selectTextOnFocus
      value={value === null ? '' : String(value)}
      onChangeText={(text) => /^\d*$/.test(text) && onChange(text ? Number(text) : null)}
      {...props}
    />
  );
}

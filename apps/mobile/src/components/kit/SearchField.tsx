import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** Its label is its placeholder. */
export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}

import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useColors, useScheme } from '../../theme';
import { FieldFrame } from '../kit';
import type { DateTimeFieldProps } from './types';

/** iOS: the system's own date and time buttons, each with its pop-over. */
export function DateTimeField({ label, value, onChange, error }: DateTimeFieldProps): ReactElement {
  return (
    <FieldFrame label={label} error={error}>
      <DateTimePicker
        mode="datetime"
        display="compact"
        accessibilityLabel={label}
        accentColor={useColors().brand}
        themeVariant={useScheme()}
        value={new Date(value)}
        onValueChange={(_, picked) => onChange(picked.getTime())}
        style={styles.picker}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET } });

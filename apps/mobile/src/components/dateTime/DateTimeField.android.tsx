import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { radius, space, themedStyles } from '../../theme';
import { formatMoment, USES_24_HOURS } from '../../utils/format';
import { AppText, FieldFrame, Icon, Touchable } from '../kit';
import type { DateTimeFieldProps } from './types';

/** Each dialog changes only its own part of `from`. Dismissing one changes nothing. */
function pick(mode: 'date' | 'time', from: Date, onPicked: (picked: Date) => void): void {
  DateTimePickerAndroid.open({
    mode,
    value: from,
    is24Hour: USES_24_HOURS,
    onValueChange: (_, picked) => onPicked(picked),
  });
}

/** Android has no joint picker, so it asks for the date and then the time. */
export function DateTimeField({ label, value, onChange, error }: DateTimeFieldProps): ReactElement {
  const styles = useStyles();
  const open = () =>
    pick('date', new Date(value), (day) => pick('time', day, (at) => onChange(at.getTime())));
  return (
    <FieldFrame label={label} error={error}>
      <Touchable aria-label={`${label}: ${formatMoment(value)}`} onPress={open} style={styles.box}>
        <Icon name="calendar-outline" />
        <AppText>{formatMoment(value)}</AppText>
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldLine,
  },
}));

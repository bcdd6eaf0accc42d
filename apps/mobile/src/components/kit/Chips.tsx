import type { ReactElement } from 'react';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice out of a few. */
export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onFill' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={14} ink={ink} />}
            <AppText variant="label" ink={ink} numberOfLines={1} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: colors.brand },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  CONTROL_HEIGHT,
  radius,
  space,
  themedStyles,
  useColors,
  useHasLargeText,
} from '../../theme';
import { AppText, type Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onFill',
  secondary: 'text',
  outline: 'brand',
  danger: 'onFill',
  plain: 'brand',
} satisfies Record<string, Ink>;

export type ButtonLook = keyof typeof INKS;

interface ButtonProps extends TouchableProps {
  label: string;
  look?: ButtonLook;
  icon?: IconName;
  busy?: boolean;
  /** Its share of a row. Under large text the shares are equal, and lose their icons. */
  grow?: number;
}

export function Button({
  label,
  look = 'primary',
  icon,
  busy = false,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[look];
  const isCramped = useHasLargeText() && grow !== undefined;
  const share = { flex: isCramped ? 1 : grow, alignSelf: 'stretch' } as const;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[look], grow !== undefined && share, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        <>
          {icon && !isCramped && <Icon name={icon} ink={ink} size={18} />}
          <AppText variant="label" ink={ink} centred style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.raised },
  outline: { borderWidth: 1, borderColor: colors.brand },
  danger: { backgroundColor: colors.danger },
  plain: {},
}));

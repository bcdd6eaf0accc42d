import type { ReactElement } from 'react';
import { radius, themedStyles } from '../../theme';
import type { Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  ink?: Ink;
  /** A disc of its own, for use over a map. */
  floating?: boolean;
}

export function IconButton({
  icon,
  label,
  ink = 'text',
  floating,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, floating && styles.floating, style]}
      {...props}
    >
      <Icon name={icon} size={22} ink={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  floating: { backgroundColor: colors.surface, boxShadow: '0 1px 5px rgba(0, 0, 0, 0.3)' },
}));

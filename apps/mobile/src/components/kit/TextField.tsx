import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  font,
  radius,
  space,
  themedStyles,
  useColors,
  useScalingText,
} from '../../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldFrameProps {
  icon?: IconName;
  /** For a search box, whose placeholder says enough. Screen readers still get the label. */
  hideLabel?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  icon,
  hideLabel,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const scaling = useScalingText(styles.input, 1.8);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  const box = (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        !!error && (focused ? styles.focusedFaulty : styles.faulty),
        hideLabel && style,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        secureTextEntry={secureTextEntry && !revealed}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...scaling}
        {...props}
      />
      {secureTextEntry && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          ink="muted"
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </View>
  );
  return hideLabel ? box : <FieldFrame {...{ label, hint, error, style }}>{box}</FieldFrame>;
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldLine,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  faulty: { borderColor: colors.danger },
  focusedFaulty: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingRight: space.md,
    // Safari zooms the page for anything smaller.
    fontSize: 16,
    fontFamily: font.regular,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

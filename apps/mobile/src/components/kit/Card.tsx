import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, onPress, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {title && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
}));

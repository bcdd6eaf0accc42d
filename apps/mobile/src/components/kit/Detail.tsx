import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { textStyles, useTextScale } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface DetailProps {
  icon: IconName;
  text: string;
  /** For the rows of a list. */
  small?: boolean;
}

/** One fact, led by an icon beside its first line. */
export function Detail({ icon, text, small }: DetailProps): ReactElement {
  const variant = small ? 'caption' : 'body';
  const height = textStyles[variant].lineHeight * useTextScale();
  return (
    <Row>
      <View style={[styles.icon, { height }]}>
        <Icon name={icon} size={small ? 14 : 16} />
      </View>
      <AppText variant={variant} ink="muted" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start', justifyContent: 'center' },
  text: { flexShrink: 1 },
});

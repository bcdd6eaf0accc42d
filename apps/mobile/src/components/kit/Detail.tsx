import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface DetailProps {
  icon: IconName;
  text: string;
  /** For the rows of a list. */
  small?: boolean;
}

/** One fact, led by an icon. */
export function Detail({ icon, text, small }: DetailProps): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={small ? 14 : 16} />
      <AppText variant={small ? 'caption' : 'body'} ink="muted" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

/** One fact, led by an icon. */
export function Detail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} />
      <AppText ink="muted" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

import { PREMIUM_FEATURES, type PremiumFeature } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, type IconName } from '../../components/kit';
import { radius, space, themedStyles } from '../../theme';

const ICONS: Record<PremiumFeature, IconName> = {
  moreCourses: 'map-outline',
  courseTypes: 'shuffle-outline',
  moreEvents: 'calendar-outline',
  live: 'radio-outline',
  replay: 'play-circle-outline',
  voice: 'volume-high-outline',
};

/** The feature that the user asked for comes first, highlighted. */
export function Benefits({ wanted }: { wanted?: PremiumFeature }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const features = [...PREMIUM_FEATURES].sort(
    (a, b) => Number(b === wanted) - Number(a === wanted),
  );
  return (
    <Card style={styles.card}>
      {features.map((feature) => (
        <View key={feature} style={[styles.benefit, feature === wanted && styles.wanted]}>
          <ListRow
            icon={ICONS[feature]}
            ink={feature === wanted ? 'brand' : undefined}
            title={t(`billing.benefits.${feature}.title`)}
            detail={t(`billing.benefits.${feature}.detail`)}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, padding: space.sm },
  benefit: { padding: space.sm, borderRadius: radius.md },
  wanted: { backgroundColor: colors.brandTint },
}));

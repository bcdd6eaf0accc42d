import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Row, Touchable } from '../../components/kit';
import type { Offer } from '../../services/billing';
import { radius, space, themedStyles, useTextScale } from '../../theme';

interface OfferCardProps {
  offer: Offer;
  chosen: boolean;
  onChoose(): void;
}

export function OfferCard({ offer, chosen, onChoose }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = 140 * useTextScale();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.card, { flexBasis }, chosen && styles.chosen]}
    >
      <Row>
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          ink={chosen ? 'brand' : 'muted'}
        />
        <AppText variant="label">{t(`billing.period.${offer.period}`)}</AppText>
      </Row>
      <AppText variant="title">{offer.price}</AppText>
      <AppText variant="caption" ink="muted">
        {t(`billing.per.${offer.period}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.brand },
}));

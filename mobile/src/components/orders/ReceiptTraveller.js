import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import Avatar from '../account/Avatar';
import IconCircle from '../IconCircle';
import Row from '../Row';
import Typography from '../Typography';

/** `name` is null for a swipe trip of a user who has never given one. */
export default function ReceiptTraveller({ traveller: { name, fareClass, priceCents } }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Row accessible gap={10}>
      {name ? <Avatar name={name} fareClass={fareClass} /> : <IconCircle icon="person-outline" />}
      <Row wrap spread style={styles.details}>
        <View style={styles.texts}>
          {Boolean(name) && <Typography weight="medium">{name}</Typography>}
          <Typography variant="detail" color="muted">
            {t(`fareClasses.${fareClass}`)}
          </Typography>
        </View>
        <Typography tabular weight="medium">
          {formatPrice(priceCents)}
        </Typography>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  texts: { flexShrink: 1 },
});

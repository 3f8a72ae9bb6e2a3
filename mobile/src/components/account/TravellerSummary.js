import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../theme/useFontScale';
import Decoration from '../Decoration';
import IconCircle from '../IconCircle';
import Row from '../Row';
import Typography from '../Typography';
import Avatar from './Avatar';

const MIN_NAME_WIDTH = 100;

/** A traveller's avatar, `name` and `detail`, followed by `children`, which wrap below them. */
export default function TravellerSummary({
  traveller,
  name = traveller.name,
  detail,
  children,
  ...rowProps
}) {
  const fontScale = useFontScale();

  return (
    <Row gap={10} {...rowProps}>
      <Decoration omitWhenNarrow>
        {traveller.name ? (
          <Avatar name={traveller.name} fareClass={traveller.fareClass} />
        ) : (
          <IconCircle icon="person-outline" />
        )}
      </Decoration>
      <Row wrap style={styles.details}>
        <View style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          {Boolean(name) && <Typography weight="medium">{name}</Typography>}
          <Typography variant="detail" color="muted">
            {detail}
          </Typography>
        </View>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, rowGap: 2 },
  texts: { flexGrow: 1, flexShrink: 1 },
});

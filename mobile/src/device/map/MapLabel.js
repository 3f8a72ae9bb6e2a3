import { View } from 'react-native';
import Typography from '../../components/Typography';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { LABEL_HEIGHT } from './markerLabels';

/** A name on the map. Its marker carries the name for screen readers. */
export default function MapLabel({ text, emphasized }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.label}>
      <Typography
        variant="tag"
        color={emphasized ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {text}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: LABEL_HEIGHT / 2,
    backgroundColor: colors.surface,
  },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../../theme/useFontScale';
import Row from '../Row';
import Typography from '../Typography';
import LineBadge from './LineBadge';

const MIN_DIRECTION_WIDTH = 90;

export default function LineAndDirection({ mode, line, direction, children }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();

  return (
    <Row wrap>
      <LineBadge mode={mode} line={line} />
      <Typography
        variant="detail"
        style={[styles.direction, { flexBasis: MIN_DIRECTION_WIDTH * fontScale }]}
      >
        {t('journey.towards', { direction })}
      </Typography>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  direction: { flexGrow: 1 },
});

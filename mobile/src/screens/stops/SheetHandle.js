import { useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Bar from '../../components/Bar';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { GUTTER, RADIUS } from '../../theme/metrics';

// BottomSheet passes no props of ours to its handle.
export const SheetHeaderContext = createContext(null);

/** The sheet's draggable header. Its button is the alternative to dragging. */
export default function SheetHandle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { collapse, expand } = useBottomSheet();
  const { title, accessory, isExpanded } = useContext(SheetHeaderContext);
  return (
    <Bar>
      <View style={styles.grip} />
      <Row gap={0} style={styles.header}>
        <Row wrap spread style={styles.titles}>
          <Typography role="heading" aria-level={2} variant="header">
            {title}
          </Typography>
          {accessory}
        </Row>
        <IconButton
          color="muted"
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={isExpanded ? t('journey.expandMap') : t('journey.collapseMap')}
          onPress={() => (isExpanded ? collapse() : expand())}
        />
      </Row>
    </Bar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 7,
    marginBottom: -4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mapNetwork,
  },
  header: { paddingStart: GUTTER, paddingEnd: 4 },
  titles: { flex: 1 },
}));

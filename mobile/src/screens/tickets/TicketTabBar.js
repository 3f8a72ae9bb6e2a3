import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';

export default function TicketTabBar({ state, navigation, ticketsByPeriod }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <ScreenHeader title={t('tabs.Tickets')}>
      <Row wrap gap={6} role="tablist">
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const count = name === 'past' ? 0 : ticketsByPeriod[name].length;
          return (
            <Pill
              key={key}
              role="tab"
              label={t(`ticketPeriods.${name}`)}
              selected={isSelected}
              onPress={() => navigation.navigate(name)}
            >
              {count > 0 && (
                <View style={styles.badge}>
                  <Typography variant="tag" color={isSelected ? 'primaryText' : 'muted'}>
                    {formatNumber(count)}
                  </Typography>
                </View>
              )}
            </Pill>
          );
        })}
      </Row>
    </ScreenHeader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
}));

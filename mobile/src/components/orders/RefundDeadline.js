import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';

export default function RefundDeadline({ deadline }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isRefundable = isBefore(useNow(), deadline);
  return (
    <Row gap={6} style={styles.line}>
      <Icon
        name={isRefundable ? 'arrow-undo-circle' : 'information-circle-outline'}
        size={16}
        color={isRefundable ? 'primaryIcon' : 'muted'}
      />
      <Typography variant="detail" color="muted">
        {isRefundable
          ? t('refund.deadline', { date: formatDate(deadline), time: formatTime(deadline) })
          : t('refund.none')}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});

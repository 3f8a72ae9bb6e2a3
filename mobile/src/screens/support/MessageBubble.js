import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import SubjectTag from './SubjectTag';

export default function MessageBubble({ message, now }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const styles = useStyles();
  const { agentName, text, createdAt } = message;
  const isOutgoing = agentName === null;

  return (
    <View accessible style={[styles.message, isOutgoing && styles.outgoingMessage]}>
      <SubjectTag subject={message} />
      <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
        <Typography selectable color={isOutgoing ? 'onFill' : 'text'}>
          {text}
        </Typography>
      </View>
      <Row gap={6} wrap>
        <Typography variant="tag" color="muted">
          {agentName ?? t('chat.you')}
        </Typography>
        <Typography variant="tag" weight="regular" color="muted">
          {t('time.dayAndTime', { day: formatDay(createdAt, now), time: formatTime(createdAt) })}
        </Typography>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { alignItems: 'flex-start', gap: 4 },
  outgoingMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  incomingBubble: {
    borderBottomStartRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoingBubble: { borderBottomEndRadius: 4, backgroundColor: colors.primary },
}));

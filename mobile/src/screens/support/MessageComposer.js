import { chatMessageSchema, MAX_MESSAGE_LENGTH } from '@perron/rules/chat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSendMessage } from '../../api/support';
import ErrorNotice from '../../components/account/ErrorNotice';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useIsOnline } from '../../hooks/useIsOnline';
import { setDraftText, useChatDraftStore } from '../../stores/chatDraftStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import SubjectTag from './SubjectTag';

export default function MessageComposer({ subject, onSent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const draft = useChatDraftStore();
  const sendMessage = useSendMessage();
  const message = chatMessageSchema.safeParse({ ...draft, ...subject }).data;

  return (
    <View style={styles.composer}>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('common.noConnection')} />}
      {isOnline && sendMessage.isError && <ErrorNotice error={sendMessage.error} />}
      <SubjectTag subject={subject} style={styles.subject} />
      <TextField
        hideLabel
        multiline
        label={t('chat.message')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft.text}
        onChangeText={setDraftText}
        inputStyle={styles.input}
        trailing={
          <IconButton
            icon="arrow-up"
            color="onFill"
            label={t('chat.send')}
            disabled={!message || !isOnline || sendMessage.isPending}
            onPress={() => sendMessage.mutate(message, { onSuccess: onSent })}
            style={styles.sendButton}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: 8 },
  subject: { alignSelf: 'flex-start' },
  input: { maxHeight: 140, paddingTop: 15, paddingBottom: 8, lineHeight: 22, verticalAlign: 'top' },
  sendButton: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow';
import Typography from '../../components/Typography';

export default function FaqItem({ topic, icon }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        icon={icon}
        tone={isExpanded ? 'success' : 'neutral'}
        title={t(`faqQuestions.${topic}`)}
        chevron={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Typography color="muted" style={styles.answer}>
          {t(`faqAnswers.${topic}`)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 14, paddingBottom: 14 },
});

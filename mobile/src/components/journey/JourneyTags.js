import { useTranslation } from 'react-i18next';
import Row from '../Row';
import Tag from '../Tag';

/** `tags` are the preferences under which `journey` is the best. */
export default function JourneyTags({ journey, tags, children }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6}>
      {journey.status !== 'ok' && (
        <Tag tone="danger" icon="alert-circle" label={t(`journeyStatus.${journey.status}`)} />
      )}
      {tags.map((preference) => (
        <Tag
          key={preference}
          tone={preference === 'cheapest' ? 'warning' : 'success'}
          label={t(`preferences.${preference}`)}
        />
      ))}
      {journey.accessible && <Tag icon="wheelchair" label={t('journey.accessible')} />}
      {children}
    </Row>
  );
}

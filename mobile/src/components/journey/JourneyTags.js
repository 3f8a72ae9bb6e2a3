import { useTranslation } from 'react-i18next';
import Row from '../Row';
import Tag from '../Tag';
import { findAssistanceNotice } from './findAssistanceNotice';
import { useHasDeparted } from './useHasDeparted';

/** `tags` are the preferences under which `journey` is the best. */
export default function JourneyTags({ journey, tags, children }) {
  const { t } = useTranslation();
  const hasDeparted = useHasDeparted(journey);
  return (
    <Row wrap gap={6}>
      {journey.status !== 'ok' && (
        <Tag tone="danger" icon="alert-circle" label={t(`journeyStatus.${journey.status}`)} />
      )}
      {hasDeparted && <Tag tone="danger" icon="time" label={t('journey.departed')} />}
      {tags.map((preference) => (
        <Tag
          key={preference}
          tone={preference === 'cheapest' ? 'warning' : 'success'}
          label={t(`preferences.${preference}`)}
        />
      ))}
      {journey.accessible && <Tag icon="wheelchair" label={t('journey.accessible')} />}
      {findAssistanceNotice(journey) && (
        <Tag tone="info" icon="call" label={t('journey.needsAssistance')} />
      )}
      {children}
    </Row>
  );
}

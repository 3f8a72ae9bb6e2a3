import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Tag from '../../components/Tag';

function describeAccessibility(accessible, t) {
  if (accessible === null) return { tone: 'neutral', label: t('stops.accessUnknown') };
  return accessible
    ? { tone: 'success', label: t('journey.accessible') }
    : { tone: 'warning', label: t('stops.notAccessible') };
}

/** A bare Place has no `modes` or `accessible` until its departures have loaded. */
export default function StopFacts({ stop: { modes = [], accessible } }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6}>
      {modes.map((mode) => (
        <Tag key={mode} tone="info" icon={mode} label={t(`modes.${mode}`)} />
      ))}
      {accessible !== undefined && (
        <Tag icon="wheelchair" {...describeAccessibility(accessible, t)} />
      )}
    </Row>
  );
}

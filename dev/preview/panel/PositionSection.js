import { usePreviewStore } from '../previewStore';
import ChoiceGroup from './ChoiceGroup';
import Section from './Section';

const SOURCE_LABELS = {
  amsterdam: 'Amsterdam',
  maastricht: 'Maastricht',
  browser: 'Browser',
  denied: 'Denied',
};

function setPositionSource(positionSource) {
  usePreviewStore.setState({ positionSource, customPosition: null, hasRequestedLocation: true });
}

export default function PositionSection() {
  const positionSource = usePreviewStore((state) => state.positionSource);
  const customPosition = usePreviewStore((state) => state.customPosition);
  return (
    <Section icon="location-outline" title="Position" status={customPosition?.label}>
      <ChoiceGroup labels={SOURCE_LABELS} value={positionSource} onChange={setPositionSource} />
    </Section>
  );
}

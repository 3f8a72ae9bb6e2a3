import { usePreviewStore } from '../previewStore';
import ChoiceGroup from './ChoiceGroup';
import Section from './Section';

const FONT_SCALE_LABELS = { 1: 'Text 100%', 2: 'Text 200%' };

function reinstallApp() {
  localStorage.clear();
  window.location.reload();
}

export default function PhoneSection() {
  const { isOffline, fontScale, brightnessLevel, vibrationCount, isBackgroundActive } =
    usePreviewStore();
  return (
    <Section icon="phone-portrait-outline" title="Phone">
      <div className="panel-buttons">
        <button
          type="button"
          aria-pressed={isOffline}
          onClick={() => usePreviewStore.setState({ isOffline: !isOffline })}
        >
          Offline
        </button>
        <button type="button" onClick={() => window.location.reload()}>
          Restart app
        </button>
        <button type="button" onClick={reinstallApp}>
          Reinstall app
        </button>
      </div>
      <ChoiceGroup
        labels={FONT_SCALE_LABELS}
        value={String(fontScale)}
        onChange={(value) => usePreviewStore.setState({ fontScale: Number(value) })}
      />
      <p>
        Brightness {Math.round(brightnessLevel * 100)}% · Vibrations {vibrationCount} · Background{' '}
        {isBackgroundActive ? 'on' : 'off'}
      </p>
    </Section>
  );
}

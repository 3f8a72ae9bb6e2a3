import { usePreviewStore } from '../previewStore';
import Section from './Section';

function reinstallApp() {
  localStorage.clear();
  window.location.reload();
}

export default function PhoneSection() {
  const { isOffline, brightnessLevel, vibrationCount, isBackgroundActive } = usePreviewStore();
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
      <p>
        Brightness {Math.round(brightnessLevel * 100)}% · Vibrations {vibrationCount} · Background{' '}
        {isBackgroundActive ? 'on' : 'off'}
      </p>
    </Section>
  );
}

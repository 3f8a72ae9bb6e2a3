import Ionicons from '@expo/vector-icons/Ionicons';
import { getDutchClockTime } from '@perron/rules/dutchTime';

import { usePreviewStore } from '../previewStore';
import { useClockTime } from '../useClockTime';
import { useContrastColor } from './useContrastColor';

export default function SystemBars() {
  const now = useClockTime();
  const isOffline = usePreviewStore((state) => state.isOffline);
  const [statusBarRef, statusBarColor] = useContrastColor();
  const [homeBarRef, homeBarColor] = useContrastColor();
  const connectionIcons = isOffline ? ['airplane'] : ['cellular', 'wifi'];

  return (
    <div aria-hidden>
      <div ref={statusBarRef} className="status-bar" style={{ color: statusBarColor }}>
        <time data-time={getDutchClockTime(now)} />
        {connectionIcons.map((name) => (
          <Ionicons key={name} name={name} size={17} color={statusBarColor} />
        ))}
        <Ionicons name="battery-full" size={25} color={statusBarColor} />
      </div>
      <div ref={homeBarRef} className="home-bar" style={{ background: homeBarColor }} />
    </div>
  );
}

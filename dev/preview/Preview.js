import App from '@perron/mobile/App';
import { useWindowDimensions } from 'react-native';

import { previewDevice } from './device/previewDevice';
import PhoneFrame from './frame/PhoneFrame';
import DevPanel from './panel/DevPanel';
import './preview.css';

// Equal to the media query in preview.css and frame/frame.css.
const MIN_FRAMED_WINDOW_WIDTH = 820;

export default function Preview() {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <>
      <PhoneFrame isFramed={isFramed}>
        <App device={previewDevice} />
      </PhoneFrame>
      {isFramed && <DevPanel />}
    </>
  );
}

import Svg from 'react-native-svg';
import BikeDrawing from './BikeDrawing';
import CarDrawing from './CarDrawing';
import ScooterDrawing from './ScooterDrawing';

const DRAWINGS = { bike: BikeDrawing, scooter: ScooterDrawing, car: CarDrawing };

export default function VehicleDrawing({ type, width }) {
  const Drawing = DRAWINGS[type];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 2) / 3}
      viewBox="0 0 72 48"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Drawing />
    </Svg>
  );
}

import { decodeShape } from '@perron/rules/geometry';
import { useBikeOffer } from '../../api/sharedTransport';
import { useTheme } from '../../theme/useTheme';

/** Returns the map line of the shared bike leg that `journey` is offered, in a list of one or none. */
export function useBikeOfferLines(journey) {
  const { colors } = useTheme();
  const offer = useBikeOffer(journey);
  if (!offer) return [];
  const { estimated, shape } = offer.leg;
  return [
    { id: 'shared-bike', points: decodeShape(shape), color: colors.shared, dashed: estimated },
  ];
}

import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import TicketPass from '../../components/tickets/TicketPass';
import { useLanguage } from '../../i18n/useLanguage';
import PagerControls from './PagerControls';

const ACTIVATION_DISTANCE = 16;
const PAGE_TURN_DISTANCE = 60;

/** Shows one ticket of a group at a time, so that a scanner never sees two codes. */
export default function TicketPager({ tickets, initialTicketId }) {
  const { isRightToLeft } = useLanguage();
  const [ticketId, setTicketId] = useState(initialTicketId);
  const index = Math.max(
    0,
    tickets.findIndex(({ id }) => id === ticketId),
  );
  const forwardSign = isRightToLeft ? 1 : -1;
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function turnPage(step) {
    const nextTicket = tickets[index + step];
    if (step !== 0 && nextTicket) {
      setTicketId(nextTicket.id);
      offset.set(-forwardSign * step * PAGE_TURN_DISTANCE);
    }
    offset.set(withTiming(0));
  }

  const pan = Gesture.Pan()
    .enabled(tickets.length > 1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      const isPageTurn = Math.abs(translationX) >= PAGE_TURN_DISTANCE;
      scheduleOnRN(turnPage, isPageTurn ? Math.sign(translationX) * forwardSign : 0);
    });

  return (
    <>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>
          <TicketPass ticket={tickets[index]} />
        </Animated.View>
      </GestureDetector>
      {tickets.length > 1 && (
        <PagerControls index={index} pageCount={tickets.length} onTurnPage={turnPage} />
      )}
    </>
  );
}

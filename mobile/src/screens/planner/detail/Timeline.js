import { View } from 'react-native';
import { buildTimeline } from './buildTimeline';
import TimelineRide from './TimelineRide';
import TimelineStop from './TimelineStop';
import TimelineTransfer from './TimelineTransfer';

export default function Timeline({ journey, onOpenWalk }) {
  const items = buildTimeline(journey.legs);

  function renderItem(item, index) {
    if (item.type === 'ride') return <TimelineRide key={index} item={item} />;
    if (item.type === 'transfer') {
      return (
        <TimelineTransfer
          key={index}
          item={item}
          isStepFree={journey.wheelchair}
          onOpenWalk={onOpenWalk}
        />
      );
    }
    return (
      <TimelineStop
        key={index}
        item={item}
        modeAbove={items[index - 1]?.railMode}
        modeBelow={items[index + 1]?.railMode}
      />
    );
  }

  return <View>{items.map(renderItem)}</View>;
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useQueryStore } from '../../stores/queryStore';
import ErrorNotice from '../account/ErrorNotice';
import Button from '../Button';
import Row from '../Row';
import Sheet from '../Sheet';
import Tag from '../Tag';
import Typography from '../Typography';
import WalkSection from '../walk/WalkSection';
import AvailabilityText from './AvailabilityText';
import CountAgeTag from './CountAgeTag';
import SharedPin from './SharedPin';
import { useStationTexts } from './useStationTexts';
import VehicleTile from './VehicleTile';

/** `origin` is where the walk to the station starts. */
export default function SharedStationSheet({ station, origin, onClose }) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const { describeFreeSlots, describeService } = useStationTexts();
  const wheelchair = useQueryStore((state) => state.wheelchair);
  const { provider, rentalUris, type } = station;
  const rentalUri = Platform.select(rentalUris);

  // A toast would be drawn below the sheet, so the error is shown in its footer.
  const openRental = useMutation({
    mutationFn: () =>
      browser
        .openUrl(rentalUri)
        // A deep link fails on a phone that lacks the provider's app.
        .catch((error) =>
          rentalUris.web ? browser.openUrl(rentalUris.web) : Promise.reject(error),
        ),
  });

  const footer = rentalUri && (
    <>
      {openRental.isError && <ErrorNotice error={openRental.error} />}
      <Button
        icon="open-outline"
        label={t('shared.rent', { provider })}
        onPress={() => openRental.mutate()}
      />
    </>
  );

  return (
    <Sheet title={station.name} footer={footer} onClose={onClose}>
      <Row wrap gap={14}>
        <VehicleTile type={type} drawingWidth={84} style={styles.tile} />
        <View style={styles.texts}>
          <Typography variant="detail" color="muted">
            {describeService(station)}
          </Typography>
          <AvailabilityText station={station} variant="title" />
          {station.freeSlots !== null && (
            <Typography variant="detail">{describeFreeSlots(station)}</Typography>
          )}
        </View>
      </Row>
      <Row wrap gap={6}>
        {station.updatedAt && <CountAgeTag updatedAt={station.updatedAt} />}
        <Tag icon="ticket-outline" label={t('shared.notInTicket')} />
      </Row>
      <WalkSection
        from={origin}
        wheelchair={wheelchair}
        to={{ ...station, label: station.name }}
        destinationPin={<SharedPin type={type} available={station.available} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 10 },
  texts: { flexShrink: 1, gap: 2 },
});

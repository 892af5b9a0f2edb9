import { launchImageLibraryAsync } from 'expo-image-picker';
import { View } from 'react-native';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { VenuePhoto } from '../shared/VenuePhoto';
import { Button, ConfirmButton, Field, Grid } from '../ui';

async function pickAndUploadPhoto(venueId) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    base64: true,
    quality: 0.8,
  });
  if (assets) await api.venues.addPhoto(venueId, assets[0].base64);
}

export function VenuePhotos({ venue }) {
  const addPhoto = useAction(() => pickAndUploadPhoto(venue.id));
  return (
    <Field label="Photos" hint="The first is your cover. Location data is removed.">
      <Grid columnCount={2}>
        {venue.photoUrls.map((url, index) => (
          <VenuePhoto key={url} url={url} venueName={venue.name} height={110} isRounded>
            <View className="items-end p-1.5">
              <ConfirmButton
                isIconOnly
                variant="overlay"
                icon="trash-outline"
                label={`Delete photo ${index + 1}`}
                dialog={{
                  title: 'Delete this photo?',
                  message: 'Guests will no longer see it.',
                  confirmLabel: 'Delete',
                  onConfirm: () => api.venues.deletePhoto(url),
                }}
              />
            </View>
          </VenuePhoto>
        ))}
      </Grid>
      <Button
        variant="secondary"
        isCompact
        className="mt-3"
        icon="image-outline"
        label="Add a photo"
        isBusy={addPhoto.isPending}
        onPress={addPhoto.run}
      />
    </Field>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListRow,
  QueryStatus,
  Screen,
  Text,
  TopBar,
} from '../../../components/index.js';
import { GUTTER } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { usePlaces } from '../hooks/usePlaces.js';
import { createPlaceDeleteWrite } from '../services/index.js';

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const queueWrite = useQueueWrite();
  const { query, places } = usePlaces();
  const [placeToRemove, setPlaceToRemove] = useState(null);

  function removePlace() {
    setPlaceToRemove(null);
    queueWrite(createPlaceDeleteWrite(placeToRemove.id));
  }

  return (
    <Screen gap={GUTTER} header={<TopBar goesBack title={t('navigation.SavedPlaces')} />}>
      <QueryStatus query={query} />
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon={place.icon}
          title={place.label}
          subtitle={format.coordinates(place)}
        >
          <IconButton
            icon={Trash2}
            label={t('places.remove', { label: place.label })}
            onPress={() => setPlaceToRemove(place)}
          />
        </ListRow>
      ))}
      {places.length > 0 && (
        <Text variant="small" tone="soft" centred>
          {t('places.emptyBody')}
        </Text>
      )}
      {query.data && places.length === 0 && (
        <EmptyState icon={MapPin} title={t('places.empty')} body={t('places.emptyBody')} />
      )}
      {placeToRemove && (
        <ConfirmSheet
          title={t('places.removeTitle')}
          body={placeToRemove.label}
          confirmLabel={t('common.delete')}
          keepLabel={t('common.keep')}
          onConfirm={removePlace}
          onClose={() => setPlaceToRemove(null)}
        />
      )}
    </Screen>
  );
}

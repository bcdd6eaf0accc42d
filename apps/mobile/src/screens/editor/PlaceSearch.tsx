import { parseCoordinates, type LatLng } from '@orienteering/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { AppText, ListRow, SearchField } from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import { radius, space, themedStyles } from '../../theme';
import { describeError } from '../../utils/format';

const TYPING_PAUSE_MS = 250;

export function PlaceSearch({ onFound }: { onFound: (at: LatLng) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // Coordinates are read here, so that they work with no network.
  const pasted = parseCoordinates(text);
  const query = useApiQuery(
    'searchPlaces',
    { query: { q } },
    {
      enabled: !!q && !pasted,
      staleTime: Infinity,
      placeholderData: q ? keepPreviousData : undefined,
    },
  );
  const places = pasted
    ? [{ ...pasted, name: t('editor.search.coordinates'), country: '' }]
    : (query.data?.places ?? []);

  function go(at: LatLng): void {
    Keyboard.dismiss();
    setText('');
    onFound(at);
  }

  function footnote(): string {
    if (query.error) return describeError(query.error);
    if (places.length > 0) return t('editor.search.credit');
    return t(query.isSuccess && !query.isFetching ? 'editor.search.nothing' : 'common.loading');
  }

  return (
    <View style={styles.search}>
      <SearchField
        label={t('editor.search.label')}
        maxLength={200}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => {
          const isCurrent = pasted || (q === text.trim() && !query.isPlaceholderData);
          if (isCurrent && places[0]) go(places[0]);
        }}
      />
      {!!text.trim() && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
          {places.map((place) => (
            <ListRow
              key={`${place.name} ${place.lat} ${place.lon}`}
              icon="location-outline"
              title={[place.name, place.country].filter(Boolean).join(', ')}
              detail={`${place.lat.toFixed(4)}, ${place.lon.toFixed(4)}`}
              trailing={null}
              onPress={() => go(place)}
            />
          ))}
          {!pasted && (
            <AppText variant="caption" ink="muted" style={styles.footnote}>
              {footnote()}
            </AppText>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  search: {
    flex: 1,
    maxWidth: 420,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
  results: { maxHeight: 240, paddingHorizontal: space.md },
  footnote: { paddingVertical: space.sm },
}));

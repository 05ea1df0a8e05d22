import type { City } from '@daylit/domain/contract/accounts';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { useCitySearch } from '../hooks/account/useCitySearch';
import { Banner } from './Banner';
import { ListRow } from './ListRow';
import { LoadingState } from './LoadingState';
import { Panel } from './Panel';
import { TextField } from './TextField';

type CitySearchProps = {
  onSelect: (city: City) => void;
  autoFocus?: boolean;
  /** Ignores selections, for example while the previous one is being saved. */
  disabled?: boolean;
};

/** Render it inside a scrolling container. */
export function CitySearch({ onSelect, autoFocus, disabled }: CitySearchProps) {
  const [text, setText] = useState('');
  const { cities, refusal, isFetching, reloadData } = useCitySearch(text);

  function renderResults() {
    if (cities?.length) {
      return (
        <Panel divided>
          {cities.map((city) => (
            <ListRow
              key={city.id}
              icon="location-dot"
              title={city.name}
              subtitle={compact([city.region, city.country]).join(', ')}
              disabled={disabled}
              onPress={() => onSelect(city)}
            />
          ))}
        </Panel>
      );
    }
    if (isFetching) return <LoadingState label="Searching" />;
    if (refusal) {
      const action = { label: 'Try again', onPress: reloadData };
      return <Banner tone="error" text={describeRefusal(refusal)} action={action} />;
    }
    if (cities === null) return null;
    return (
      <Banner
        icon="magnifying-glass"
        title="No city found"
        text="Check the spelling, or try the nearest larger town."
      />
    );
  }

  return (
    <View style={styles.search}>
      <TextField
        label="City"
        placeholder="Search for a town or city"
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="search"
      />
      {renderResults()}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.lg },
});

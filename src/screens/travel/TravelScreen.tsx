import type { City } from '@daylit/domain/contract/accounts';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { CitySearch } from '../../components/CitySearch';
import { PlusTag } from '../../components/PlusTag';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { usePlusGate } from '../../hooks/plus/usePlusGate';
import { useOwnUser } from '../../hooks/useAccount';
import { useOperation } from '../../hooks/useOperation';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/routeParams';
import { SUGGESTED_CITIES } from './suggestedCities';

type Destination = Pick<City, 'id' | 'name'>;

export function TravelScreen({ navigation }: RootScreenProps<'Travel'>) {
  const { cityName } = useOwnUser();
  const switches = usePerkSwitches();
  const requirePlus = usePlusGate();
  const showToast = useToast();
  const { runOperation, isPending } = useOperation('startTravel');
  const isBusy = isPending || switches.isPending;

  async function startTravel(city: Destination) {
    const outcome = await runOperation({ cityId: city.id });
    if (!outcome.ok) return showToast(describeRefusal(outcome.refusal), 'error');
    showToast(`Welcome to ${city.name}`, 'success');
    if (navigation.isFocused()) navigation.goBack();
  }

  function selectCity(city: Destination) {
    requirePlus('travel', () => void startTravel(city));
  }

  return (
    <Screen
      scroll
      header={
        <ScreenHeader title="Travel mode" onBack={() => navigation.goBack()} right={<PlusTag />} />
      }
      contentStyle={styles.content}
    >
      {switches.travelCityName !== null && (
        <Banner
          tone="gold"
          icon="plane"
          text={`You’re visiting ${switches.travelCityName}`}
          action={{ label: 'Back home', busy: switches.isPending, onPress: switches.returnHome }}
        />
      )}
      <AppText variant="title">Where to?</AppText>
      <AppText tone="secondary">
        People there will see you marked “Visiting”. You won’t appear around {cityName} until you’re
        back home.
      </AppText>
      <CitySearch
        autoFocus={switches.travelCityName === null}
        disabled={isBusy}
        onSelect={selectCity}
      />
      <SectionHeader title="Ideas" style={styles.ideas} />
      <ChipRow>
        {SUGGESTED_CITIES.map((city) => (
          <Chip
            key={city.id}
            icon="plane"
            label={city.name}
            disabled={isBusy}
            onPress={() => selectCity(city)}
          />
        ))}
      </ChipRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  ideas: { marginTop: spacing.sm },
});

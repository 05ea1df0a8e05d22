import type { RootScreenProps } from '../../../navigation/routeParams';
import { StatementGameComposer } from './StatementGameComposer';
import { ThisOrThatComposer } from './ThisOrThatComposer';

export function GameComposerScreen({ route }: RootScreenProps<'GameComposer'>) {
  const { game, ...chat } = route.params;
  return game === 'thisOrThat' ? (
    <ThisOrThatComposer {...chat} />
  ) : (
    <StatementGameComposer game={game} {...chat} />
  );
}

import { AlertDialog } from '../../components/AlertDialog';
import { useBoostResult } from '../../hooks/plus/useBoost';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatCount } from '../../utils/formatCount';

export function BoostResultDialog() {
  const navigation = useRootNavigation();
  const { likeCount, acknowledgeResult } = useBoostResult();

  function openLikedYou() {
    acknowledgeResult();
    navigation.navigate(
      'Tabs',
      { screen: 'Matches', params: { section: 'likedYou' } },
      { pop: true },
    );
  }

  const closeAction = { label: 'Done', onPress: acknowledgeResult };
  return (
    <AlertDialog
      visible={likeCount !== null}
      onClose={acknowledgeResult}
      icon="bolt"
      tone="boost"
      title="Your boost has finished"
      message={
        likeCount
          ? `You got ${formatCount(likeCount, 'like')} while it ran.`
          : 'No new likes came in while it ran.'
      }
      actions={
        likeCount
          ? [{ label: 'Open Liked you', onPress: openLikedYou }, closeAction]
          : [closeAction]
      }
    />
  );
}

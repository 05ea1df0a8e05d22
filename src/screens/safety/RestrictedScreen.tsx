import type { Restriction } from '@daylit/domain/model/safety';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
import { useRestriction } from '../../hooks/safety/useNotices';
import { useOwnUser } from '../../hooks/useAccount';
import { formatClockTime, formatDayAndMonth } from '../../utils/formatDate';
import { AccountActionsPanel } from '../settings/AccountActionsPanel';
import { DocumentRow } from '../settings/DocumentRow';
import { SupportRow } from '../settings/SupportRow';
import { ReasonPanel } from './ReasonPanel';

function describeSuspension(restriction: Restriction | undefined): string {
  const effects = 'your profile is hidden and you can’t send messages. Your matches are kept.';
  if (restriction?.kind !== 'suspension') return `For now, ${effects}`;
  const { endsAt } = restriction;
  return `It ends on ${formatDayAndMonth(endsAt)} at ${formatClockTime(endsAt)}. Until then, ${effects}`;
}

export function RestrictedScreen() {
  const isBanned = useOwnUser().status === 'banned';
  const restriction = useRestriction();

  return (
    <Screen scroll contentStyle={styles.content}>
      <View style={styles.summary}>
        <IconDisc
          icon={isBanned ? 'ban' : 'hourglass-half'}
          tone={isBanned ? 'danger' : 'gold'}
          size={72}
          glow
        />
        <AppText variant="title" align="center">
          {isBanned ? 'Your account is banned' : 'Your account is suspended'}
        </AppText>
        <AppText tone="secondary" align="center">
          {isBanned
            ? 'A moderator found that you broke our community standards. Your profile is hidden and your matches have ended.'
            : describeSuspension(restriction)}
        </AppText>
      </View>
      {restriction && <ReasonPanel reason={restriction.reason} />}
      <Panel divided>
        <SupportRow title="Think we got it wrong?" />
        <DocumentRow documentId="standards" />
      </Panel>
      <AccountActionsPanel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xxxl },
});

import { StyleSheet, View } from 'react-native';
import { AccentFill } from '../../components/AccentFill';
import { AppText } from '../../components/AppText';
import { colors, radii } from '../../config/theme';

const JOINED_CORNER_RADIUS = 6;

type TextBubbleProps = {
  text: string;
  senderName: string;
  isOwn: boolean;
  isSent: boolean;
  continuesGroup: boolean;
};

export function TextBubble({ text, senderName, isOwn, isSent, continuesGroup }: TextBubbleProps) {
  const groupStyle = isOwn ? styles.ownGrouped : styles.incomingGrouped;
  return (
    <View
      accessible
      role="article"
      aria-label={`${senderName}: ${text}`}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        continuesGroup && groupStyle,
        !isSent && styles.unsent,
      ]}
    >
      {isOwn && <AccentFill />}
      <AppText selectable tone={isOwn ? 'onLight' : 'primary'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.dialog,
    overflow: 'hidden',
  },
  own: { borderBottomRightRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.accent },
  incoming: { borderBottomLeftRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.control },
  ownGrouped: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  incomingGrouped: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  unsent: { opacity: 0.82 },
});

import type { ConversationPrompt } from '@daylit/domain/catalog/conversationPrompts';
import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../config/theme';
import { useMessageDraft } from '../../hooks/chat/useMessageDraft';
import { MessageInput } from './MessageInput';

type MessageComposerProps = {
  matchId: string;
  peerName: string | undefined;
  prompts: ConversationPrompt[];
  onOpenGames: () => void;
};

export function MessageComposer({ matchId, peerName, prompts, onOpenGames }: MessageComposerProps) {
  const { text, changeText, remainingLength, canSend, sendDraft } = useMessageDraft(matchId);
  const inputRef = useRef<TextInput>(null);

  function applyPrompt({ question }: ConversationPrompt) {
    changeText(question);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.composer}>
      {text === '' && prompts.length > 0 && (
        <ScrollView
          horizontal
          role="toolbar"
          aria-label="Prompts"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.promptList}
          contentContainerStyle={styles.prompts}
        >
          {prompts.map((prompt) => (
            <Chip
              key={prompt.label}
              label={prompt.label}
              icon={prompt.icon}
              size="small"
              onPress={() => applyPrompt(prompt)}
            />
          ))}
        </ScrollView>
      )}
      {remainingLength < 0 && (
        <FieldError
          message={`That’s ${-remainingLength} over the ${CHAT_LIMITS.maxMessageLength}-character limit.`}
        />
      )}
      <View style={styles.controls}>
        <IconButton
          icon="dice"
          label="Play a game"
          size={sizes.buttonMedium}
          onPress={onOpenGames}
        />
        <MessageInput
          ref={inputRef}
          label={peerName ? `Message ${peerName}` : 'Message'}
          text={text}
          onChangeText={changeText}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          size={sizes.buttonMedium}
          variant="primary"
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  promptList: { marginTop: -spacing.sm, marginHorizontal: -spacing.gutter },
  prompts: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});

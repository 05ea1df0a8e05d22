export function ConversationEffects() {
  return null;
}

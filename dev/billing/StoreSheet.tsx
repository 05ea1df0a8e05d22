import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

interface SheetButton {
  label: string;
  onPress?: () => void;
}

interface SheetContent {
  rows: { title: string; detail: string; buttons: SheetButton[] }[];
  closeButton: SheetButton;
}

const mountedSheets = new Set<(content: SheetContent) => void>();

/** Every button closes the sheet. */
export function showStoreSheet(content: SheetContent): void {
  if (mountedSheets.size === 0) throw new Error('showStoreSheet needs a mounted StoreSheet');
  mountedSheets.forEach((setContent) => setContent(content));
}

/** The simulated store's system sheet, mounted beside the app. */
export function StoreSheet() {
  const [content, setContent] = useState<SheetContent | null>(null);
  useEffect(() => {
    mountedSheets.add(setContent);
    return () => {
      mountedSheets.delete(setContent);
    };
  }, []);

  function renderButton({ label, onPress }: SheetButton, isPrimary: boolean) {
    return (
      <Pressable
        key={label}
        role="button"
        onPress={() => {
          setContent(null);
          onPress?.();
        }}
        style={[styles.button, isPrimary && styles.primaryButton]}
      >
        <Text style={[styles.label, isPrimary && styles.primaryLabel]}>{label}</Text>
      </Pressable>
    );
  }

  if (!content) return null;
  return (
    <View role="dialog" aria-modal aria-label="Dev store" style={styles.backdrop}>
      <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
        <Text style={styles.heading}>Dev store</Text>
        {content.rows.map(({ title, detail, buttons }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Text style={styles.title}>{title}</Text>
            <Text style={styles.detail}>{detail}</Text>
            {buttons.map((button, index) => renderButton(button, index === 0))}
          </View>
        ))}
        {renderButton(content.closeButton, false)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: '#0008',
  },
  sheet: {
    flexGrow: 0,
    maxHeight: '85%',
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: '#F2F2F7',
  },
  content: { gap: 12, padding: 16, paddingBottom: 40 },
  heading: { fontSize: 20, fontWeight: '700', color: '#000' },
  row: { gap: 8, padding: 16, borderRadius: 12, backgroundColor: '#FFF' },
  title: { fontSize: 17, fontWeight: '600', color: '#000' },
  detail: { fontSize: 15, color: '#555' },
  button: { minHeight: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  primaryButton: { backgroundColor: '#0060DF' },
  label: { fontSize: 16, fontWeight: '600', color: '#0060DF' },
  primaryLabel: { color: '#FFF' },
});

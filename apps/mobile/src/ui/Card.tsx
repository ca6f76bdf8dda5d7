import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { pressedLook, RADIUS, TOUCH, useColors } from './theme';

export function Card({ children }: { children: ReactNode }) {
  return <View style={[styles.card, { backgroundColor: useColors().card }]}>{children}</View>;
}

export function Badge({ icon: Icon, size = 40 }: { icon: LucideIcon; size?: number }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors.softAccent },
      ]}
    >
      <Icon size={size * 0.55} color={colors.accent} />
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Lies outside the row's own press, so it may be a button. */
  trailing?: ReactNode;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
  onPress?(): void;
}

export function Row({ title, detail, leading, trailing, checked, onPress }: RowProps) {
  const colors = useColors();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text kind="strong" numberOfLines={2} color={checked ? 'accent' : 'text'}>
          {title}
        </Text>
        {detail ? <Text kind="caption">{detail}</Text> : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, checked && { backgroundColor: colors.softAccent }]}>
      {onPress ? (
        <Pressable
          role={checked === undefined ? 'button' : 'radio'}
          aria-checked={checked}
          onPress={onPress}
          style={({ pressed }) => [styles.main, pressedLook(pressed)]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  badge: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH + 12,
    paddingVertical: 12,
  },
  words: { flex: 1 },
});

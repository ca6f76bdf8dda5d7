import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors, type ColorRole } from './theme';

const kinds = StyleSheet.create({
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
});

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  color?: ColorRole;
  centred?: boolean;
}

export function Text({
  kind = 'body',
  color = kind === 'caption' ? 'muted' : 'text',
  centred,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const role = kind === 'title' || kind === 'heading' ? 'heading' : undefined;
  return (
    <NativeText
      role={role}
      style={[kinds[kind], { color: colors[color] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

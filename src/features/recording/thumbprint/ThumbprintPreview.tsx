import { useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { toDataUrl } from '@/core/bytes';
import { FIXED_COLORS, RADIUS } from '@/design';
import { useServices } from '@/providers/services';

import type { ThumbprintImage } from './useThumbprintCapture';

export const PREVIEW_SIZE = { width: 150, height: 200 };

export function ThumbprintPreview({ image }: { image: ThumbprintImage }) {
  const { cryptography } = useServices();
  const source = useMemo(
    () => ({ uri: toDataUrl(cryptography, image.type, image.bytes) }),
    [cryptography, image],
  );
  return (
    <View accessible role="img" aria-label="Thumbprint preview" style={styles.paper}>
      <Image source={source} resizeMode="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    ...PREVIEW_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: FIXED_COLORS.paper,
  },
});

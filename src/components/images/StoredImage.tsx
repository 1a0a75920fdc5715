import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { fromUtf8, toDataUrl } from '@/core/bytes';
import type { ImageRef } from '@/core/model/entry';
import { FIXED_COLORS, RADIUS, SPACE, Text, themedStyles, Touchable } from '@/design';
import { useSource } from '@/providers/journal';
import { useServices } from '@/providers/services';

const MISSING_RETRY_MS = 10_000;
const WHOLE_FRAME = { width: '100%', height: '100%' };

interface StoredImageProps {
  image: ImageRef;
  label: string;
  height: number;
  /** Without it, the image takes its parent's width. */
  width?: number;
}

/** A signature, thumbprint or ID photo, decrypted and checked against its hash. */
export function StoredImage({ image, label, height, width }: StoredImageProps) {
  const styles = useStyles();
  const source = useSource();
  const { cryptography } = useServices();
  const content = useQuery({
    queryKey: ['image', image.key, image.sha256],
    staleTime: Infinity,
    // A draft can arrive from another device ahead of its images.
    refetchInterval: ({ state }) => state.data === null && MISSING_RETRY_MS,
    queryFn: async () => {
      const bytes = (await source.images([image])).get(image.key);
      if (!bytes) return null;
      return image.type === 'image/svg+xml'
        ? { svg: parse(fromUtf8(bytes)) }
        : { uri: toDataUrl(cryptography, image.type, bytes) };
    },
  });

  if (content.data) {
    const { svg, uri } = content.data;
    return (
      <View accessible role="img" aria-label={label} style={[styles.frame, styles.paper, { height, width }]}>
        {svg ? (
          <SvgAst ast={svg} override={WHOLE_FRAME} />
        ) : (
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        )}
      </View>
    );
  }

  const placeholder = [styles.frame, styles.missing, { minHeight: height, width }];
  if (content.isFetching) return <ActivityIndicator aria-label="Loading the image" style={placeholder} />;
  return (
    <Touchable style={placeholder} onPress={() => void content.refetch()}>
      <Text variant="supporting" ink={content.isError ? 'secondary' : 'danger'} centered>
        {content.isError ? 'Not downloaded yet. Tap to try again.' : 'This image is missing or damaged.'}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.input, borderWidth: 1, borderColor: theme.border },
  paper: { backgroundColor: FIXED_COLORS.paper },
  missing: { justifyContent: 'center', padding: SPACE.sm, backgroundColor: theme.input },
}));

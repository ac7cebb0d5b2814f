import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getMemberColor } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { fonts } from '../theme/typography';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Selects the member colour. */
  colorIndex: number;
  size?: number;
  /** A photo that covers the initial. */
  imageUri?: string;
}

const INITIAL_SIZE_RATIO = 0.42;

/** A decorative initial or photo. Show the name beside it, or label the control around it. */
export function Avatar({ name, colorIndex, size = 32, imageUri }: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = ''] = Array.from(name.trim());
  const circleStyle = { width: size, height: size, backgroundColor: getMemberColor(colorIndex) };
  const initialStyle = { fontSize: size * INITIAL_SIZE_RATIO };

  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <Text
        variant="input"
        color="onMember"
        allowFontScaling={false}
        style={[styles.initial, initialStyle]}
      >
        {initial.toUpperCase()}
      </Text>
      {imageUri !== undefined && (
        <Image source={{ uri: imageUri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  circle: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  initial: { fontFamily: fonts.semiBold },
}));

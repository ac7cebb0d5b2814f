import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../state/appServices';
import { colorsByScheme } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { ScanFilter } from './ScanFilter';
import type { CameraAccess } from './useCameraAccess';

/** The overlay is drawn on the camera's picture, so it is dark in both schemes. */
const overlayColors = colorsByScheme.dark;

/** Shares of the window's height. */
const HEIGHT_RATIOS = { full: 0.5, compact: 0.27 };
const MIN_HEIGHT = 170;

const CORNERS_PATH =
  'M2 30V18A16 16 0 0 1 18 2H34M186 2H202A16 16 0 0 1 218 18V30' +
  'M218 90V102A16 16 0 0 1 202 118H186M34 118H18A16 16 0 0 1 2 102V90';

interface ViewfinderProps {
  camera: CameraAccess;
  /** Leaves room for the list of scans. */
  isCompact: boolean;
  /** Replaces the instruction, and highlights the frame. */
  statusText: string | undefined;
  /** Called once per presented book, with its ISBN-13. */
  onIsbn: (isbn: string) => void;
}

export function Viewfinder({
  camera,
  isCompact,
  statusText,
  onIsbn,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { BarcodeScanner, clock } = useDevice();
  const [scanFilter] = useState(() => new ScanFilter());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isGranted = camera.status === 'granted';
  const height = useWindowDimensions().height * HEIGHT_RATIOS[isCompact ? 'compact' : 'full'];
  const heightStyle = { height: Math.max(height, MIN_HEIGHT) };
  const frameColor = statusText === undefined ? overlayColors.onAccent : overlayColors.success;

  useEffect(() => {
    if (camera.isActive) scanFilter.restartTimeout(clock.getNow().getTime());
  }, [camera.isActive, clock, scanFilter]);

  function handleScan(code: string): void {
    const isbn = scanFilter.acceptCode(code, clock.getNow().getTime());
    if (isbn !== null) onIsbn(isbn);
  }

  return (
    <View style={[styles.viewfinder, heightStyle]}>
      {isGranted && (
        <BarcodeScanner
          isActive={camera.isActive}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onScan={handleScan}
          onUnavailable={camera.markUnavailable}
        />
      )}
      <View aria-hidden style={[styles.frame, isCompact && styles.compactFrame]}>
        <Svg width="100%" height="100%" viewBox="0 0 220 120" fill="none" strokeLinecap="round">
          <Path d={CORNERS_PATH} stroke={frameColor} strokeWidth={3.5} />
          <Path d="M26 60H194" stroke={overlayColors.accentText} strokeWidth={2} />
        </Svg>
      </View>
      <View style={styles.caption}>
        <Text
          variant="label"
          color="onAccent"
          isCentered
          maxFontSizeMultiplier={maxFontScales.fixed}
        >
          {statusText ?? t(isGranted ? 'catalog.scan.instruction' : 'catalog.scan.requesting')}
        </Text>
      </View>
      {isGranted && (
        <Touchable
          role="switch"
          aria-checked={isTorchOn}
          aria-label={t('catalog.scan.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.torch, isTorchOn && styles.torchOn]}
        >
          <Icon icon={isTorchOn ? Flashlight : FlashlightOff} size="lg" color="onAccent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  viewfinder: {
    paddingBottom: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: overlayColors.track,
  },
  frame: { width: '72%', maxWidth: 300, height: '62%' },
  // Clears the torch button.
  compactFrame: { width: '56%' },
  caption: {
    position: 'absolute',
    bottom: spacing.md,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.scrim,
  },
  torch: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  torchOn: { backgroundColor: colors.accent },
}));

import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '../theme/createStyles';
import { durationsMs, spacing } from '../theme/tokens';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetModalProps {
  isOpen: boolean;
  label: string;
  /** The draggable part, below the handle. */
  header: ReactNode;
  children: ReactNode;
  /** False leaves the screen behind undimmed, for a sheet about something on it. */
  hasScrim?: boolean;
  /** Called for a drag, a press on the scrim, Android's Back and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  onClosed?: () => void;
}

/** The modal, motion and gestures of `Sheet`. */
export function SheetModal({
  isOpen,
  label,
  header,
  children,
  hasScrim = true,
  onRequestClose,
  onClosed,
}: SheetModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openRatio = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  // Stays true during the exit animation.
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) {
    setIsPresented(true);
  }

  const dismissModal = useEffectEvent(() => {
    setIsPresented(false);
    // Android's modal has no `onDismiss` event.
    if (Platform.OS === 'android') {
      onClosed?.();
    }
  });

  useEffect(() => {
    if (isOpen) {
      openRatio.set(
        withTiming(1, { duration: durationsMs.enter, easing: Easing.out(Easing.cubic) }),
      );
      return undefined;
    }
    if (!isPresented) {
      return undefined;
    }
    Keyboard.dismiss();
    openRatio.set(withTiming(0, { duration: durationsMs.exit, easing: Easing.in(Easing.quad) }));
    const timer = setTimeout(() => dismissModal(), durationsMs.exit);
    return () => clearTimeout(timer);
  }, [isOpen, isPresented, openRatio]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onRequestClose);
      }
      dragOffset.set(withTiming(0, { duration: durationsMs.enter }));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openRatio.get()) * windowHeight + dragOffset.get() }],
  }));
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  const insetStyle = {
    marginTop: insets.top + spacing.xxl,
    paddingBottom: bottomPadding,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={isPresented}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView style={styles.root}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, hasScrim && styles.scrim, scrimStyle]}
        >
          <Pressable
            testID="sheet-scrim"
            tabIndex={-1}
            onPress={onRequestClose}
            style={styles.root}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.md - bottomPadding}
          style={styles.dock}
        >
          <Animated.View
            onAccessibilityEscape={onRequestClose}
            style={[styles.panel, !isOpen && styles.closing, insetStyle, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                {header}
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  dock: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // A second press on Save must not land during the exit animation.
  closing: { pointerEvents: 'none' },
  handle: {
    width: 40,
    height: 6,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
}));

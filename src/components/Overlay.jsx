import { useIsFocused } from '@react-navigation/native';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeView, useScheme } from '../context/ThemeContext';
import DoubleTapGuard from './DoubleTapGuard';

/** A modal layer over a scrim. Android's back button calls `onClose`. */
const Overlay = ({ isOpen, onClose, label, children }) => {
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();
  // A notification can open Measure over a screen whose modal is showing.
  const isVisible = useIsFocused() && isOpen;

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* A modal is a separate root for gestures and colour variables. */}
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemeView scheme={scheme}>
          <DoubleTapGuard
            className="flex-1 bg-scrim"
            onAccessibilityEscape={onClose}
          >
            {children}
          </DoubleTapGuard>
        </ThemeView>
      </GestureHandlerRootView>
    </Modal>
  );
};

export default Overlay;

import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface OverlayProps {
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole screen. Android's back button closes it, as does a link to another screen. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <SafeAreaProvider onAccessibilityEscape={onClose}>{children}</SafeAreaProvider>
    </Modal>
  );
}

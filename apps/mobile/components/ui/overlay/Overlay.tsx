import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from '@/lib/device/keyboard';
import { scrim } from '@/lib/theme/tokens';
import { PaletteScope } from '../Theme';

interface Props extends PropsWithChildren {
  label: string;
  place: 'center' | 'flex-end';
  onClose: () => void;
  /** Whether a tap on the scrim closes it. Off where that would lose typed text. */
  lightDismiss?: boolean;
}

/** A modal over a scrim. It is open for as long as it is rendered. */
export function Overlay({
  label,
  place,
  onClose,
  lightDismiss = true,
  children,
}: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <PaletteScope>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, alignItems: 'center', justifyContent: place, backgroundColor: scrim }}
        >
          {children}
          {lightDismiss && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
            />
          )}
        </KeyboardAvoidingView>
      </PaletteScope>
    </Modal>
  );
}

import type {ReactNode} from 'react';
import {Modal} from 'react-native';

interface FullScreenModalProps {
  /** Called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent modal that extends behind the system bars. It is open while it is mounted. */
export function FullScreenModal({onClose, children}: FullScreenModalProps): ReactNode {
  return (
    <Modal transparent animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

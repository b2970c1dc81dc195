import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const ModalStackContext = createContext(null);

/**
 * Renders a screen's sheets and dialogs above `children`, and hides `children` from screen readers
 * while one is open. A portal only sees the contexts above its host, so each screen has its own.
 */
export function ModalHost({ children }) {
  const navigation = useNavigation();
  const [modalIds, setModalIds] = useState([]);
  const stack = useMemo(() => ({ topModalId: modalIds.at(-1), setModalIds }), [modalIds]);
  const hasOpenModal = modalIds.length > 0;

  // The back swipe of iOS would otherwise remove the screen together with its open modal.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasOpenModal });
  }, [hasOpenModal, navigation]);

  return (
    <ModalStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={hasOpenModal} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </ModalStackContext>
  );
}

/**
 * Keeps the calling modal on the host's stack while `isOpen`.
 * @param {boolean} isOpen
 * @returns {boolean} Whether it is the topmost open modal.
 */
export function useIsTopModal(isOpen) {
  const modalId = useId();
  const { topModalId, setModalIds } = useContext(ModalStackContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    setModalIds((ids) => [...ids, modalId]);
    return () => setModalIds((ids) => ids.filter((id) => id !== modalId));
  }, [isOpen, modalId, setModalIds]);

  return topModalId === modalId;
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});

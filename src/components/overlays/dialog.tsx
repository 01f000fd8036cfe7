import { useEffect } from 'react';
import { Platform } from 'react-native';
import Modal from 'react-native-modal';

import { Backdrop } from './backdrop';
import { Panel, type PanelProps } from './panel';

const FADE_MS = 150;
// iOS presents nothing new until it has dismissed the last modal. It reports that itself, so there this is a deadline.
const IS_IOS = Platform.OS === 'ios';
const GONE_MS = IS_IOS ? 750 : FADE_MS;

type Props = Omit<PanelProps, 'onClose'> & { isOpen: boolean; onDismiss: () => void; onHidden?: () => void };

/** It only fades, which also suits those who ask for less motion. */
export function Dialog({ isOpen, onDismiss, onHidden, ...panel }: Props) {
  useEffect(() => {
    if (isOpen || !onHidden) return undefined;
    const waiting = setTimeout(onHidden, GONE_MS);
    return () => clearTimeout(waiting);
  }, [isOpen, onHidden]);

  return (
    <Modal
      isVisible={isOpen}
      aria-label={panel.title}
      style={{ margin: 0, justifyContent: 'flex-end' }}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropOpacity={1}
      customBackdrop={<Backdrop onPress={onDismiss} />}
      onBackButtonPress={onDismiss}
      onDismiss={IS_IOS && !isOpen ? onHidden : undefined}
    >
      <Panel {...panel} />
    </Modal>
  );
}

import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { FadeIn } from '../display/motion';
import { Backdrop } from '../overlays/backdrop';
import { Panel, type PanelProps } from '../overlays/panel';
import { Frame } from './frame';
import { goBack } from './leaving';

/**
 * A frame makes room only for a keyboard that opens after it, so one left open by the screen behind would cover the sheet.
 * As the first child, this runs before the sheet's own field takes the focus.
 */
function CloseKeyboard() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/** The frame of a route that is presented over the screen it came from. */
export const Sheet = (panel: Omit<PanelProps, 'onClose'>) => (
  <Frame
    role="dialog"
    aria-modal
    aria-label={panel.title}
    className="flex-1"
    messagesAbove={96}
    onAccessibilityEscape={goBack}
  >
    <CloseKeyboard />
    <Backdrop onPress={goBack} />
    <FadeIn style={{ flexShrink: 1 }}>
      <Panel {...panel} onClose={goBack} />
    </FadeIn>
  </Frame>
);

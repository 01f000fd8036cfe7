import { FadeIn } from '../display/motion';
import { Backdrop } from '../overlays/backdrop';
import { Panel, type PanelProps } from '../overlays/panel';
import { Frame } from './frame';
import { goBack } from './leaving';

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
    <Backdrop onPress={goBack} />
    <FadeIn style={{ flexShrink: 1 }}>
      <Panel {...panel} onClose={goBack} />
    </FadeIn>
  </Frame>
);

import type { ReactElement, UIEvent } from 'react';
import { Modal } from 'react-native';
import type { SheetLayerProps } from './sheet-layer';

const frame = { display: 'flex', flex: 1, flexDirection: 'column', outline: 'none' } as const;

/** The browser scrolls the sheet's clipped frame to reach a field focused while it slides in. */
function undoFocusScroll({ target }: UIEvent): void {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** In a browser a modal keeps the focus inside, gives it back afterwards, and closes on Escape. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <div tabIndex={-1} style={frame} onScrollCapture={undoFocusScroll}>
        {children}
      </div>
    </Modal>
  );
}

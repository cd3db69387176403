import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { SheetLayerProps } from './sheet-layer';

/** In a browser a modal keeps the focus inside, gives it back afterwards, and closes on Escape. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

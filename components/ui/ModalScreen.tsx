import type { ReactElement } from 'react';

import { ModalLayer } from './ModalLayer';
import { Screen, type ScreenProps } from './Screen';

/** A full screen that is not a route, for a picker that returns its result through a callback. */
export function ModalScreen({
  onClose,
  ...screenProps
}: Omit<ScreenProps, 'kind' | 'onBack'> & { onClose: () => void }): ReactElement {
  return (
    <ModalLayer label={screenProps.title} onClose={onClose}>
      <Screen {...screenProps} kind="form" onBack={onClose} />
    </ModalLayer>
  );
}

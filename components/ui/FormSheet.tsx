import type { ReactElement, ReactNode } from 'react';

import { confirmDiscard } from '@/hooks/useDiscardGuard';

import { BottomSheet } from './BottomSheet';
import { Button, type ButtonProps } from './Button';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  submitButton: ButtonProps;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before its edits are discarded. */
export function FormSheet({ title, isDirty, submitButton, onClose, children }: FormSheetProps): ReactElement {
  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet title={title} onClose={requestClose} footer={<Button {...submitButton} />}>
      {children}
    </BottomSheet>
  );
}

import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';

import { ThemeProvider, useTheme } from '../../theme';
import { Button } from '../Button';
import { Dialog } from './Dialog';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ThemedConfirmation = Confirmation & { themeIndex: number };

const ConfirmContext = createContext<((request: ThemedConfirmation) => Promise<boolean>) | null>(
  null,
);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  // The request outlives `visible`, so that its text stays during the closing transition.
  const [request, setRequest] = useState<ThemedConfirmation | null>(null);
  const [visible, setVisible] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const openDialog = useCallback((nextRequest: ThemedConfirmation) => {
    resolveRef.current?.(false);
    setRequest(nextRequest);
    setVisible(true);
    return new Promise<boolean>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setVisible(false);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={openDialog}>
      {children}
      {request && (
        <ThemeProvider themeIndex={request.themeIndex}>
          <Dialog
            visible={visible}
            title={request.title}
            message={request.message}
            onClose={() => closeDialog(false)}
          >
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => closeDialog(true)}
            />
            <Button label={request.cancelLabel ?? 'Cancel'} onPress={() => closeDialog(false)} />
          </Dialog>
        </ThemeProvider>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question in the caller's theme and resolves to the answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const openDialog = useContext(ConfirmContext);
  if (!openDialog) throw new Error('useConfirm requires a ConfirmProvider');
  const themeIndex = useTheme().index;
  return useCallback(
    (confirmation) => openDialog({ ...confirmation, themeIndex }),
    [openDialog, themeIndex],
  );
}

import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  /** Gives each question its own modal: iOS never retries a presentation that it refused. */
  id: number;
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Shows the dialogs of `useConfirm`. iOS needs one inside each modal that asks a question. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setRequest((replacedRequest) => {
        replacedRequest?.resolve(false);
        return { id: (replacedRequest?.id ?? 0) + 1, options, resolve };
      }),
    );
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog
          key={request.id}
          {...request.options}
          onAnswer={(isConfirmed) => {
            request.resolve(isConfirmed);
            setRequest((current) => (current === request ? null : current));
          }}
        />
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

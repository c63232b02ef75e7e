import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';
import { useBrowserBack } from '@/services/browserBack';
import { Confirm } from './Confirm';
import { useIsCovered } from './Overlay';

interface LeaveGuardOptions {
  active: boolean;
  title?: string;
  message: string;
  /** Tried first; the user is asked only if it gives false. */
  save?(): Promise<boolean>;
}

interface LeaveGuard {
  /** Goes after `Screen`. */
  question: ReactElement;
  /** Lets the next exit through, once the work is saved or deleted. */
  release(): void;
}

/** Asks before a screen is left by button, swipe or Android's back. */
export function useLeaveGuard({
  active,
  title = 'Leave without saving?',
  message,
  save,
}: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [exit, setExit] = useState<() => void>();

  const covered = useIsCovered();
  useBrowserBack(useIsFocused() && active && !covered, navigation.goBack);
  usePreventRemove(active, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (released.current) return leave();
    void Promise.resolve(save?.()).then((done) => (done ? leave() : setExit(() => leave)));
  });

  return {
    release: () => {
      released.current = true;
    },
    question: (
      <Confirm
        open={exit !== undefined}
        title={title}
        message={message}
        confirmLabel="Leave"
        cancelLabel="Stay"
        danger
        onConfirm={() => exit?.()}
        onClose={() => setExit(undefined)}
      />
    ),
  };
}

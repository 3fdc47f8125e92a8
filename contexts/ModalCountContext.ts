import { createContext, type Dispatch, type SetStateAction, use, useEffect } from 'react';

export const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the children of `ModalHost` from screen readers while `isOpen`. */
export function useModalRegistration(isOpen: boolean): void {
  const setModalCount = use(ModalCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setModalCount?.((modalCount) => modalCount + 1);
    return () => setModalCount?.((modalCount) => modalCount - 1);
  }, [isOpen, setModalCount]);
}

import { createContext, type Dispatch, type SetStateAction } from 'react';

/** Sets the number of open sheets and dialogs. */
export const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

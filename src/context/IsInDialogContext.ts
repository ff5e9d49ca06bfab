import { createContext } from 'react';

export const IsInDialogContext = createContext(false);

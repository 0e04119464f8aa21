import { createContext } from 'react';

/** True in a small thumbnail, where bevels and engraving are invisible and only cost native views. */
export const MiniatureContext = createContext(false);

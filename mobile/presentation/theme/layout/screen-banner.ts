import { createContext, type ReactNode } from 'react';

export const ScreenBannerContext = createContext<ReactNode>(null);

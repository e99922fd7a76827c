import { createContext } from 'react';
import type { View } from 'react-native';

export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

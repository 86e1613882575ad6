import type { PressableProps } from 'react-native';

/** Phones press whatever has the focus by themselves. */
export const pressOnSpace = (_tap: PressableProps): object => ({});

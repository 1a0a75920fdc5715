import { useWindowDimensions } from 'react-native';

const TWO_PANES_FROM = 860;

export const useTwoPanes = (): boolean => useWindowDimensions().width >= TWO_PANES_FROM;

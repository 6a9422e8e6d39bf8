import type { ViewStyle } from 'react-native';

/** Lets a sideways drag on a view reach the app. */
export const draggableSideways: ViewStyle = {};

/** Whether the controls of a tab that is out of sight can still be found by their names. */
export const hiddenTabsAreFound = false as boolean;

/** How far past the screen a list must draw for a fast scroll to show no blank. */
export const scrollingDrawDistance = 250;

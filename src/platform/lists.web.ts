// Otherwise the browser takes the drag for a scroll, and cancels it.
export const draggableSideways = { touchAction: 'pan-y' };

export const hiddenTabsAreFound = true;

export const scrollingDrawDistance = 500;

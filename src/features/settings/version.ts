/** As in package.json, which Metro would bundle whole. A test keeps the two equal. */
export const VERSION = '2.0.0';

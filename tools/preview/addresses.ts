/** What the preview's server and its page script agree on. */

/** A reserved name that never resolves: the page script sends its requests to `DEMO_PATH`. */
export const DEMO_ORIGIN = 'https://demo.pr-tracker.test';
export const DEMO_TOKEN = 'demo';
export const DEMO_PATH = '/preview/github';
export const NEW_DEMO_PATH = '/preview/new-demo';
export const NO_WEBSITE_PATH = '/preview/no-website';
export const SCRIPT_PATH = '/preview/page.js';
/** The fragment of an address at which the demo connects by itself. */
export const CONNECT_HASH = '#demo';

export { FakeGitHub, type FakeGitHubOptions } from './fakeGitHub';
export { axiosAdapter } from './http/adapter';
export { playwrightRoute } from './http/playwright';
export { routeHosts } from './http/router';
export { serve } from './http/server';
export { workloadSkewed } from './workloads/skewed';
export { changeWorkload, workloadL, workloadS } from './workloads/standard';
export type { Item } from './world/item';

export * from './FailureBanner';
export * from './HostFields';
export type { ServerInput } from './schema';
export * from './ServerTextField';
export * from './TokenField';
export * from './TokenLink';
export * from './useServerForm';

export * from './FailureBanner';
export * from './HostFields';
export * from './ServerTextField';
export * from './TokenField';
export * from './TokenLink';
export * from './useServerForm';

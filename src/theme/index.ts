export * from './metrics';
export * from './palette';
export * from './theming';
export * from './type';

export * from './FloatingTabs';

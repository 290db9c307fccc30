export * from './MiniMonth';

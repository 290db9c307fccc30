export * from './RoundButton';

export * from './DayStrip';

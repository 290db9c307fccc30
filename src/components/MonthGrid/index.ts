export * from './MonthGrid';

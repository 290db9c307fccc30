export * from './DaysField';

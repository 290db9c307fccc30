export * from './WeekdaysField';

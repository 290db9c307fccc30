export * from './Postcard';

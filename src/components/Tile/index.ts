export * from './Tile';

export * from './PictureCard';

export * from './OnOff';

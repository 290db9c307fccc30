export * from './PickerField';

export * from './ChoiceChip';

export * from './BalanceRing';

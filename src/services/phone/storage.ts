import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '../storage';

export const storage: Storage = AsyncStorage;

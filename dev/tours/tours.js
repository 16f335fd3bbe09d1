import { RECORD_TOURS } from './recordTours';
import { SETUP_TOURS } from './setupTours';

export const TOURS = { ...SETUP_TOURS, ...RECORD_TOURS };

export const LONGEST_NAME = 'Wilhelmina Alexandra Lindqvist';

export interface HapticService {
  play(pattern: 'selection' | 'success' | 'warning' | 'error'): void;
}

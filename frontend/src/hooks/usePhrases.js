import { Platform, StyleSheet } from 'react-native';
import { useLayout } from './useLayout';

const styles = StyleSheet.create({ phrases: Platform.OS === 'web' ? { wordBreak: 'auto-phrase' } : {} });

/** A style that breaks Japanese between phrases, for text in a column. Large text has no room for whole phrases. */
export const usePhrases = () => (useLayout().cramped ? undefined : styles.phrases);

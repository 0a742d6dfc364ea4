export { HistoryDrawerLayout as default } from '@/components/history/HistoryDrawerLayout';

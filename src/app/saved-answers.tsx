export { SavedAnswersScreen as default } from '@/components/history/SavedAnswersScreen';

export { CheckQuoteScreen as default } from '@/components/library/CheckQuoteScreen';

export { SourcesScreen as default } from '@/components/library/SourcesScreen';

export { SchoolScreen as default } from '@/components/library/SchoolScreen';

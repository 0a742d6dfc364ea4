export { ConsentsScreen as default } from '@/components/settings/ConsentsScreen';

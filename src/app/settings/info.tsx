export { InfoScreen as default } from '@/components/settings/InfoScreen';

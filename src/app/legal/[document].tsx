export { LegalScreen as default } from '@/components/settings/LegalScreen';

export { ConsentScreen as default } from '@/components/onboarding/ConsentScreen';

export { CarModeScreen as default } from '@/components/voice/CarModeScreen';

export { HelpScreen as default } from '@/components/crisis/HelpScreen';

export { MyReportsScreen as default } from '@/components/moderation/MyReportsScreen';

export { FeedbackScreen as default } from '@/components/moderation/FeedbackScreen';

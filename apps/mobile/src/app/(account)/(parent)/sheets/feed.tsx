export { FeedSheet as default } from '../../../../features/breastfeeding/feed-sheet';

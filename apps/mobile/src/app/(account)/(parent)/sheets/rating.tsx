export { RatingSheet as default } from '../../../../features/helpline/rating-sheet';

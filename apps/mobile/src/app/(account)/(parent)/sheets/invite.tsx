export { InviteSheet as default } from '../../../../features/caregivers/invite-sheet';

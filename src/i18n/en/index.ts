import { accountStrings } from './account';
import { badgeStrings } from './badge';
import { commonStrings } from './common';
import { communityStrings } from './community';
import { paidStrings } from './paid';
import { referenceStrings } from './reference';

export const en = {
  ...commonStrings,
  ...badgeStrings,
  ...referenceStrings,
  ...accountStrings,
  ...communityStrings,
  ...paidStrings,
};

import { router } from 'expo-router';

import { NothingYet } from '@/components/nothing-yet';

export const NoReviewsYet = ({ message }: { message: string }) => (
  <NothingYet
    icon="book-open"
    message={message}
    action="Go to This Week"
    onPress={() => router.navigate('/')}
  />
);
